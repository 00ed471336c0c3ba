import { Refusal } from '@boxing/core/refusal';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { aBoxerRow, ALI, aMe, ARTEM, backend, currentRoute, renderApp } from './support';

const press = async (name, role = 'button') => fireEvent.press(await screen.findByRole(role, { name }));

function acceptRole(changes) {
  backend.on('PUT /api/me/role', () => {
    backend.on('GET /api/me', aMe(changes));
    return aMe(changes);
  });
}

test('a spectator is done with one tap', async () => {
  acceptRole({});
  await renderApp({ path: '/role', me: aMe({ roleChosen: false }) });
  await press(/Зритель или родитель/);
  await waitFor(() => expect(currentRoute().name).toBe('Tournaments'));
  expect(backend.calls('PUT /api/me/role')[0].body).toEqual({ role: 'spectator' });
});

test('a coach finds the club without Kazakh letters, and then waits for approval', async () => {
  const club = { id: 'c3', name: 'Қайрат', city: 'Алматы' };
  backend.on('GET /api/clubs', { clubs: [ARTEM.club, club] });
  acceptRole({ role: 'coach', clubId: club.id, club });
  await renderApp({ path: '/role', me: aMe() });
  await press(/Тренер/);
  await screen.findByText('Алау');
  fireEvent.changeText(screen.getByLabelText('Название или город'), 'кайр');
  expect(screen.queryByText('Алау')).toBeNull();
  await press(/Қайрат/, 'radio');
  await press('Отправить запрос');
  expect(await screen.findByText(/тренеру клуба «Қайрат»/)).toBeTruthy();
  expect(backend.calls('GET /api/roster')).toEqual([]);
});

test('a boxer claims a profile after a wrong date, and sees the own bout and bracket first', async () => {
  backend.on('GET /api/boxers', { matches: [aBoxerRow()], similar: [], matchCount: 1, total: 1, next: null });
  backend.on('GET /api/boxers/b1', aBoxerRow());
  backend.on('PUT /api/me/role', new Refusal('wrong_birth_date', ''));
  await renderApp({ path: '/role', me: aMe() });
  await press(/Боксёр/);
  fireEvent.changeText(screen.getByRole('searchbox'), 'касымов');
  await press('Это я: Қасымов Әли');
  fireEvent.changeText(screen.getByLabelText('Дата рождения'), '5.3.2011');
  await press('Привязать профиль');
  await screen.findByText('Дата рождения не совпадает с профилем.');

  acceptRole({ role: 'boxer', boxerId: ALI.id });
  fireEvent.changeText(screen.getByLabelText('Дата рождения'), '5.3.2012');
  await press('Привязать профиль');
  await press(/Моя сетка/);
  expect(backend.calls('PUT /api/me/role')[1].body).toEqual({
    role: 'boxer',
    boxerId: 'b1',
    birthDate: '2012-03-05',
  });
  expect(currentRoute()).toEqual({
    name: 'Tournament',
    params: { id: 't1', tab: 'brackets', categoryId: 'k1' },
  });
});
