import { Refusal } from '@boxing/core/refusal';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { StaffPanel } from '../components/staff/StaffPanel';
import { aBout, aMe, aSchedule, aTournament, backend, renderPart } from './support';

const WRITE = 'PATCH /api/organizer/bouts/x1';
const press = async (name, role = 'button') => fireEvent.press(await screen.findByRole(role, { name }));
const sent = () => backend.calls(WRITE).map(({ body }) => body);

const serve = (bouts) => backend.on('GET /api/tournaments/t1/schedule', aSchedule(bouts));
const BREAK = 'PUT /api/organizer/tournaments/t1/rings/2/break';
const WON = { status: 'finished', winnerId: 'b1', resultType: 'points' };

async function openPanel(bouts) {
  backend.setClock('2027-03-12T12:00:00+05:00');
  backend.on('GET /api/tournaments/t1', { ...aTournament(), currentRound: 1, days: [] });
  serve(bouts);
  backend.on(WRITE, ({ body }) => serve([aBout({ ...body, version: 2 }), ...bouts.slice(1)]));
  await renderPart(<StaffPanel tournamentId="t1" ring={2} />, { me: aMe({ staffTournamentIds: ['t1'] }) });
}

test('the bout in the ring and the next stand on top, and then the current round in bout-number order', async () => {
  await openPanel(
    [
      [2, 5],
      [2, 3],
      [1, 12],
      [2, 1],
      [1, 9],
      [2, 29, 'called'],
    ].map(([round, number, status = 'scheduled']) => aBout({ id: `x${number}`, round, number, status })),
  );
  const titles = (await screen.findAllByText(/^Пара №/)).map(({ props }) => props.children);
  expect(titles).toEqual([29, 5, 9, 12, 1, 3].map((number) => `Пара №${number}`));
});

test('a pair is prepared with one tap', async () => {
  await openPanel([aBout()]);
  await press('Готовить: Пара №47');
  await screen.findByText('Готовятся');
  expect(sent()).toEqual([{ status: 'preparing', ifVersion: 1 }]);
});

test('an ordinary bout takes three taps, and the last names the winner', async () => {
  await openPanel([aBout()]);
  await press(/^Вызвать/);
  await press(/^Победил синий/);
  expect(sent()).toHaveLength(1);
  await press('Записать победу: Ким Артём');
  await waitFor(() => expect(screen.queryByText('Как закончился бой')).toBeNull());
  expect(sent()[1]).toEqual({ status: 'finished', winnerId: 'b2', resultType: 'points', ifVersion: 2 });
});

test('a called bout that was never scored is asked about', async () => {
  await openPanel([
    aBout({ status: 'called' }),
    aBout({ id: 'x2', number: 48, status: 'called', version: 2 }),
  ]);
  expect(await screen.findByText('Чем закончились эти бои?')).toBeOnTheScreen();
  expect(screen.getAllByText('На ринге')).toHaveLength(1);
});

test.each([
  [['Следующей'], { status: 'preparing', place: 1 }],
  [['Позже', 'Пара №49'], { place: 4 }],
  [['На другой ринг', 'Ринг 1 · в конец'], { ring: 1, status: 'scheduled' }],
  [['Поменять углы'], { redCorner: 'b2' }],
])('%s sends %o', async (taps, patch) => {
  await openPanel([46, 47, 48, 49].map((number) => aBout({ id: `x${number - 46}`, number })));
  backend.on(WRITE, {});
  await press('Порядок и углы: Пара №47');
  for (const name of taps)
    fireEvent.press(within(await screen.findByLabelText(/^Пара №47 · /)).getByRole('button', { name }));
  await waitFor(() => expect(sent()).toEqual([{ ...patch, ifVersion: 1 }]));
});

test('a call is repeated with one tap, and a cancellation asks first', async () => {
  await openPanel([aBout({ status: 'called' })]);
  backend.on(WRITE, {});
  await press(/^Повторить вызов/);
  await waitFor(() => expect(sent()).toEqual([{ repeatCall: true, ifVersion: 1 }]));
  fireEvent.press(await screen.findByRole('button', { name: /^Победил красный/, disabled: false }));
  await press('Отменить бой');
  expect(sent()).toHaveLength(1);
  await press('Подтвердить');
  await waitFor(() => expect(sent()[1]).toMatchObject({ status: 'cancelled' }));
});

test("a break is typed as a time on the hall's clock, and one that has passed is refused", async () => {
  await openPanel([aBout()]);
  backend.on(BREAK, {});
  await press('Перерыв');
  fireEvent.changeText(screen.getByLabelText('До какого времени'), '11:30');
  await press('Объявить перерыв');
  await screen.findByText(/ещё не наступило/);
  fireEvent.changeText(screen.getByLabelText('До какого времени'), '1330');
  await press('Объявить перерыв');
  await waitFor(() =>
    expect(backend.calls(BREAK)).toMatchObject([{ body: { until: '2027-03-12T13:30:00+05:00' } }]),
  );
});

test('a correction that a later bout blocks names that bout', async () => {
  await openPanel([aBout(WON)]);
  backend.on(WRITE, new Refusal('reopen_first', '', { boutNumber: 52 }));
  await press('Прошли', 'tab');
  await press(/^Исправить/);
  await press(/Ким Артём/, 'radio');
  await press(/RSC/, 'radio');
  await press('Записать победу: Ким Артём');
  expect(await screen.findByText('Сначала верните в расписание пару №52.')).toBeTruthy();
  expect(sent()).toMatchObject([{ winnerId: 'b2', resultType: 'rsc' }]);
});

test.each([
  [() => ({}), 'Пара №47. Сохранено.'],
  [() => new Refusal('unavailable', ''), /Пара №47. Сервер временно недоступен/],
  [() => Promise.reject(new TypeError('Network request failed')), /Пара №47.*неизвестно, сохранилось ли/],
])('a sheet that is closed during a slow save still tells how it ended: %#', async (outcome, words) => {
  await openPanel([aBout({ status: 'called' })]);
  let answer;
  backend.on(WRITE, () => new Promise((resolve) => (answer = resolve)).then(outcome));
  await press(/^Победил красный/);
  await press(/^Записать победу/);
  await screen.findByRole('button', { name: /^Записать победу/, busy: true });
  await press('Закрыть');
  await screen.findByText(/Уже отправлено/);
  answer();
  expect(await screen.findByText(words)).toBeOnTheScreen();
});

test('a result that somebody else entered under the open sheet is shown, and is changed only on purpose', async () => {
  await openPanel([aBout({ status: 'called' })]);
  backend.on(WRITE, ({ body }) => {
    serve([aBout({ ...WON, version: 2 })]);
    return body.ifVersion === 2 ? {} : new Refusal('bout_changed', '');
  });
  await press(/^Победил синий/);
  await press(/^Записать победу/);
  await screen.findByText('Қасымов Әли: победа по очкам');
  expect(screen.getByRole('button', { name: /^Записать победу/ })).toBeDisabled();
  await press('Всё равно изменить');
  await press(/^Записать победу/);
  await waitFor(() => expect(sent().map(({ ifVersion }) => ifVersion)).toEqual([1, 2]));
});
