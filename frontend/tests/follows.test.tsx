import { Refusal } from '@boxing/core/refusal';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FollowButton } from '../components/following/FollowButton';
import {
  aBout,
  aBoxerRow,
  aMe,
  aNextBout,
  ARTEM,
  aStanding,
  aTournament,
  backend,
  currentRoute,
  renderApp,
  renderPart,
} from './support';

const ali = aBoxerRow();
const aCard = (changes = {}) => ({
  ...ali,
  age: 15,
  heightCm: 158,
  weightKg: 45.5,
  winStreak: 2,
  wins: 3,
  losses: 1,
  appearances: [],
  ...changes,
});

test('of several rapid taps the last one wins', async () => {
  let follows = [];
  let release;
  const held = new Promise((resolve) => (release = resolve));
  backend.on('GET /api/follows', () => ({ follows }));
  backend.on('POST /api/follows', () => held.then(() => ({ follows: (follows = [ali]) })));
  backend.on('DELETE /api/follows/b1', () => ({ follows: (follows = []) }));
  await renderPart(<FollowButton boxer={ali} />, { me: aMe() });
  for (const name of ['Следить', 'Вы следите', 'Следить', 'Вы следите'])
    fireEvent.press(screen.getByRole('button', { name }));
  await act(async () => release());
  await waitFor(() => expect(backend.calls('DELETE /api/follows/b1')).toHaveLength(1));
  expect(backend.calls('POST /api/follows')).toHaveLength(1);
  expect(screen.getByRole('button', { name: 'Следить' })).toBeOnTheScreen();
});

test('a refused follow is taken back with its reason', async () => {
  backend.on('POST /api/follows', new Refusal('too_many_follows', ''));
  await renderPart(<FollowButton boxer={ali} />, { me: aMe() });
  fireEvent.press(screen.getByRole('button', { name: 'Следить' }));
  await screen.findByText(/Слишком много подписок/);
  expect(await screen.findByRole('button', { name: 'Следить' })).toBeOnTheScreen();
});

test('Following shows the estimate beside the plan, a move and a clash, on the server’s clock', async () => {
  const movedFrom = { day: '2027-03-12', ring: 1, plannedAt: '2027-03-12T10:20:00+05:00' };
  const late = aNextBout({ estimatedAt: '2027-03-12T10:55:00+05:00', movedFrom });
  const other = aNextBout({
    id: 'x2',
    ring: 1,
    red: ARTEM,
    blue: { ...ali, id: 'b9' },
    plannedAt: '2027-03-12T11:00:00+05:00',
  });
  const follows = [
    aBoxerRow({ standing: aStanding({ state: 'delayed', nextBout: late }) }),
    aBoxerRow({ ...ARTEM, standing: aStanding({ nextBout: other }) }),
  ];
  backend.setClock('2027-03-12T10:25:00+05:00');
  backend.on('GET /api/follows', { follows });
  await renderApp({ path: '/following', me: aMe() });
  for (const text of [
    /^≈.10:55$/,
    'по расписанию 10:40',
    /^через (29|30) мин$/,
    'Бой перенесён, было: 10:20, ринг 1',
    'Ким Артём, ринг 1',
  ])
    expect(await screen.findByText(text)).toBeOnTheScreen();
});

test('acceptance check 7: the card shows the win streak, and the opponent is one tap away', async () => {
  backend.on('GET /api/boxers/b1', aCard());
  await renderApp({ path: '/boxers/b1' });
  expect(await screen.findByLabelText('Серия побед: 2')).toBeOnTheScreen();
  expect(screen.getByLabelText('Вес, кг: 45,5')).toBeOnTheScreen();
  fireEvent.press(screen.getByText('Ким Артём'));
  expect(currentRoute()).toEqual({ name: 'Boxer', params: { id: 'b2' } });
});

test('a finished bout tells its result in plain words, and the pair’s earlier meeting', async () => {
  const over = { status: 'finished', boutsAhead: null, winnerId: 'b1', resultType: 'rsc' };
  const meetings = [
    { tournament: aTournament(), bout: aBout({ ...over, id: 'x0', winnerId: 'b2', resultType: 'points' }) },
  ];
  backend.on('GET /api/bouts/x1', { ...aNextBout(over), tournament: aTournament(), meetings });
  await renderApp({ path: '/bouts/x1' });
  expect(await screen.findByText('Бой остановлен рефери (RSC)')).toBeOnTheScreen();
  expect(screen.getByText('Победа: Ким Артём')).toBeOnTheScreen();
});
