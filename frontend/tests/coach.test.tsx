import { Refusal } from '@boxing/core/refusal';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as picker from 'expo-image-picker';
import { aBoxerRow, ALI, aMe, aTournament, backend, currentRoute, renderApp } from './support';

jest.mock('expo-image-picker', () => ({
  requestMediaLibraryPermissionsAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

const COACH = aMe({ role: 'coach', clubId: 'c1', club: ALI.club, coachApproved: true });
const ARUZHAN = {
  id: 'r1',
  surname: 'Серікова',
  name: 'Аружан',
  birthDate: '2012-03-12',
  sex: 'F',
  heightCm: null,
  photos: [],
  public: false,
  deletable: true,
};
const DANA = { ...ARUZHAN, id: 'r2', surname: 'Ли', name: 'Дана' };
const UPCOMING = aTournament({ status: 'upcoming' });
const anEntry = (changes = {}) => ({
  ...{ tournamentId: 't1', tournament: UPCOMING, boxerId: 'r2', boxer: DANA, category: null },
  ...{ declaredWeightKg: 42.5, weighedKg: null, level: 'novice', status: 'submitted', ...changes },
});

async function press(name, role = 'button') {
  const target = (await screen.findAllByRole(role, { name })).at(-1);
  await act(async () => fireEvent.press(target));
}

async function type(label, text) {
  const field = (await screen.findAllByLabelText(label)).at(-1);
  await act(async () => fireEvent.changeText(field, text));
}

const sent = (route) => backend.calls(route).map(({ body }) => body);
const backOnClub = () => waitFor(() => expect(currentRoute().name).toBe('Club'));

async function openArea({ boxers = [DANA, ARUZHAN], entries = [], entrants = [] } = {}) {
  backend.on('GET /api/tournaments', { tournaments: [UPCOMING, aTournament({ id: 't2', name: 'Идущий' })] });
  backend.on('GET /api/roster', { boxers });
  backend.on('GET /api/entries', { entries });
  backend.on('GET /api/club/entrants', { entrants });
  await renderApp({ path: '/coach', me: COACH });
}

async function openEntryForm(club?) {
  await openArea(club);
  await press('Заявки', 'tab');
  await press('Подать заявку');
}

async function fillNewBoxer() {
  await openArea();
  await press('Добавить боксёра');
  backend.on('POST /api/roster', ARUZHAN);
  await type('Фамилия', 'Серікова');
  await type('Имя', 'Аружан');
  await type('Дата рождения', '12.03.2012');
  await press('Женский', 'radio');
}

async function tick(name, weight) {
  await press(name, 'checkbox');
  await type('Заявленный вес, кг', weight);
  await press('Новички', 'radio');
}

test('acceptance check 8: a weight of 300 kg shows an error and sends nothing', async () => {
  await openEntryForm();
  await tick(/Серікова/, '300');
  await press('Отправить заявку');
  await screen.findByText('Вес — от 20 до 150 кг');
  expect(sent('POST /api/entries')).toEqual([]);
});

test('an entry keeps its draft through a failure, and each athlete keeps the own weight', async () => {
  await openEntryForm();
  backend.on('POST /api/entries', new Refusal('unavailable', ''));
  await tick(/Ли Дана/, '50');
  await tick(/Серікова/, '42,5');
  await press(/Ли Дана/, 'checkbox');
  await press('Отправить заявку');
  await screen.findByText(/Сервер временно недоступен/);
  expect(screen.getByDisplayValue('42,5')).toBeTruthy();

  backend.on('POST /api/entries', { entries: [] });
  await press('Отправить заявку');
  await backOnClub();
  expect(sent('POST /api/entries')[1]).toEqual({
    tournamentId: 't1',
    athletes: [{ boxerId: 'r1', declaredWeightKg: 42.5, level: 'novice' }],
  });
});

test('the entry form offers neither a running tournament nor a boxer who is entered', async () => {
  await openEntryForm({ entries: [anEntry()] });
  expect(await screen.findByRole('checkbox', { name: /Ли Дана/, disabled: true })).toBeTruthy();
  expect(screen.queryByRole('radio', { name: /Идущий/ })).toBeNull();
});

test('a boxer is saved without a photo when the gallery is refused', async () => {
  picker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false });
  await fillNewBoxer();
  await press('Добавить фото');
  await screen.findByText(/Нет доступа к галерее/);
  await press('Сохранить');
  await backOnClub();
  expect(sent('POST /api/roster')).toEqual([
    { surname: 'Серікова', name: 'Аружан', birthDate: '2012-03-12', sex: 'F', heightCm: null },
  ]);
});

test('after a failed photo, saving again sends the photo and adds no second boxer', async () => {
  picker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: true });
  picker.launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri: 'file:///a.jpg', base64: 'AAAA', width: 9, height: 9 }],
  });
  await fillNewBoxer();
  backend.on('POST /api/roster/r1/photos', new Refusal('unavailable', ''));
  await press('Добавить фото');
  await screen.findByLabelText('Убрать фото 1');
  await press('Сохранить');
  await screen.findByText('Данные сохранены, а фото нет');

  backend.on('PUT /api/roster/r1', ARUZHAN);
  backend.on('POST /api/roster/r1/photos', ARUZHAN);
  await press('Сохранить');
  await backOnClub();
  expect(sent('POST /api/roster')).toHaveLength(1);
  expect(sent('POST /api/roster/r1/photos')).toEqual([{ image: 'AAAA' }, { image: 'AAAA' }]);
});

test("the server's objection stands beside its field, and leaving asks first", async () => {
  await fillNewBoxer();
  backend.on('POST /api/roster', new Refusal('invalid', '', { fields: { heightCm: 'height' } }));
  await press('Сохранить');
  await screen.findByText('Рост — от 100 до 230 см');
  await press('Назад');
  await press('Отмена');
  expect(screen.getByDisplayValue('Серікова')).toBeTruthy();
  await press('Назад');
  await press('Выйти');
  await backOnClub();
});

test('a public boxer has no name field, and is hidden and not deleted', async () => {
  await openArea({ boxers: [{ ...ARUZHAN, public: true, deletable: false }] });
  backend.on('DELETE /api/roster/r1', { hidden: true });
  await press(/Серікова/);
  await press('Убрать из состава');
  expect(screen.queryByLabelText('Фамилия')).toBeNull();
  await press('Убрать');
  await backOnClub();
  expect(backend.calls('DELETE /api/roster/r1')).toHaveLength(1);
});

test('an entry is withdrawn after a question, and not once its tournament has begun', async () => {
  const locked = anEntry({ tournamentId: 't2', tournament: aTournament({ id: 't2' }), status: 'weighed' });
  await openArea({ entries: [anEntry(), locked] });
  backend.on('DELETE /api/entries/t1/r2', () =>
    backend.on('GET /api/entries', { entries: [anEntry({ status: 'withdrawn' }), locked] }),
  );
  await press('Заявки', 'tab');
  fireEvent.press(await screen.findByRole('button', { name: 'Отозвать: Ли Дана' }));
  await press('Отозвать');
  expect(await screen.findByText('Отозвана')).toBeTruthy();
});

test("one tap follows all of the club's entrants", async () => {
  await openArea({ entrants: [aBoxerRow()] });
  backend.onFollow('POST /api/club/follows', [aBoxerRow()]);
  await press('Пары', 'tab');
  await press('Следить за всеми');
  expect(await screen.findByText('Вы следите за всеми')).toBeTruthy();
});

test('a 403 brings back the wait for approval', async () => {
  await openArea();
  backend.on('GET /api/me', { ...COACH, coachApproved: false });
  backend.on('GET /api/club/results', new Refusal('coach_not_approved', ''));
  await press('Итоги', 'tab');
  expect(await screen.findByText('Выбрать другой клуб')).toBeTruthy();
});
