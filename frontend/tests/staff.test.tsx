import { Refusal } from '@boxing/core/refusal';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { StaffPanel } from '../components/staff/StaffPanel';
import { aBout, aMe, aTournament, backend, renderPart } from './support';

const WRITE = 'PATCH /api/organizer/bouts/x1';
const press = async (name, role = 'button') => fireEvent.press(await screen.findByRole(role, { name }));
const sent = () => backend.calls(WRITE).map(({ body }) => body);

async function openPanel(bouts) {
  backend.on('GET /api/tournaments/t1', { ...aTournament(), currentRound: 1, days: [] });
  backend.on('GET /api/tournaments/t1/schedule', { bouts });
  backend.on(WRITE, ({ body }) =>
    backend.on('GET /api/tournaments/t1/schedule', { bouts: [aBout({ ...body, version: 2 })] }),
  );
  await renderPart(<StaffPanel tournamentId="t1" ring={2} />, { me: aMe({ staffTournamentIds: ['t1'] }) });
}

test('bouts of the current round come first, in bout-number order', async () => {
  await openPanel(
    [
      [2, 3],
      [1, 12],
      [2, 1],
      [1, 9],
    ].map(([round, number]) => aBout({ id: `x${number}`, round, number })),
  );
  const titles = (await screen.findAllByText(/^Пара №/)).map(({ props }) => props.children);
  expect(titles).toEqual(['Пара №9', 'Пара №12', 'Пара №1', 'Пара №3']);
});

test('a pair is prepared with one tap', async () => {
  await openPanel([aBout()]);
  await press('Готовить: Пара №47');
  await screen.findByText('Готовятся');
  expect(sent()).toEqual([{ status: 'preparing' }]);
});

test('a result is sent only after a confirmation that names the winner', async () => {
  await openPanel([aBout({ status: 'called' })]);
  await press(/^Результат/);
  await press(/Ким Артём/, 'radio');
  await press(/RSC/, 'radio');
  await press('Записать результат');
  await screen.findByText('Победа: Ким Артём');
  expect(sent()).toEqual([]);
  await press('Подтвердить');
  await waitFor(() => expect(screen.queryByText('Записать результат')).toBeNull());
  expect(sent()).toEqual([{ status: 'finished', winnerId: 'b2', resultType: 'rsc' }]);
});

test('a correction that a later bout blocks names that bout', async () => {
  await openPanel([aBout({ status: 'finished', winnerId: 'b1', resultType: 'points' })]);
  backend.on(WRITE, new Refusal('reopen_first', '', { boutNumber: 52 }));
  await press('Прошли', 'tab');
  await press(/^Исправить/);
  await press(/Ким Артём/, 'radio');
  await press('Записать результат');
  await press('Подтвердить');
  expect(await screen.findByText('Сначала верните в расписание пару №52.')).toBeTruthy();
});
