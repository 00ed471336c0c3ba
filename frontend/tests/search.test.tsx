import { Refusal } from '@boxing/core/refusal';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { queryClient } from '../services/queryClient';
import { keys } from '../services/keys';
import { lineUpKey } from '../services/savedBoxers';
import {
  aBout,
  aBoxerRow,
  ALI,
  aMe,
  ARTEM,
  aStanding,
  aTournament,
  backend,
  CATEGORY,
  currentRoute,
  renderApp,
  restartApp,
} from './support';

const SEARCH = 'GET /api/boxers';
const ali = aBoxerRow();
const artem = aBoxerRow({
  ...ARTEM,
  standing: aStanding({
    state: 'out',
    nextBout: null,
    lastBout: aBout({ status: 'finished', winnerId: ALI.id, resultType: 'points' }),
  }),
});
const page = (matches = [], more = {}) => ({
  matches,
  similar: [],
  total: matches.length,
  hidden: 0,
  nextOffset: null,
  ...more,
});

const field = () => screen.getByLabelText('Фамилия боксёра');
const type = (text) => act(async () => fireEvent.changeText(field(), text));
const press = async (name) => {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
};

/** Holds each reply until the test gives it. */
function holdReplies() {
  const waiting = new Map();
  backend.on(SEARCH, ({ query }) => new Promise((resolve) => waiting.set(query.q, resolve)));
  return async (q, reply) => {
    await waitFor(() => expect(waiting.has(q)).toBe(true));
    await act(async () => waiting.get(q)(reply));
  };
}

beforeEach(() => {
  backend.setClock('2027-03-12T09:00:00+05:00');
  backend.on('GET /api/tournaments', { tournaments: [aTournament()] });
});

test('too short: one letter asks for another, and asks the backend nothing', async () => {
  await renderApp({ path: '/search' });
  await type('К ');
  expect(screen.getByText('Введите хотя бы 2 буквы')).toBeTruthy();
  expect(backend.calls(SEARCH)).toEqual([]);
  expect(field().props).toMatchObject({ autoCorrect: false, maxLength: 100 });
});

test('loading: a skeleton comes first; later the old rows stay, and a late reply never replaces a newer one', async () => {
  const reply = holdReplies();
  await renderApp({ path: '/search' });
  const input = field();
  await type('Ка');
  await screen.findAllByRole('progressbar');
  await reply('Ка', page([ali]));
  await screen.findByText('Қасымов Әли');

  await type('Кас');
  await type('Ким');
  expect(screen.getByText('Қасымов Әли')).toBeTruthy();
  await reply('Ким', page([artem]));
  await screen.findByText('Ким Артём');
  await reply('Кас', page([ali]));
  expect(screen.queryByText('Қасымов Әли')).toBeNull();
  expect(field()).toBe(input);
});

test('results: a row marks the match, tells namesakes apart and gives the next bout or the latest result', async () => {
  backend.on(SEARCH, page([ali, artem]));
  await renderApp({ path: '/search?q=кас' });
  await screen.findByText('Найдено 2 боксёра');
  for (const text of [
    'Қас',
    'Барыс · Шымкент',
    'Сегодня 10:40 · ринг 2 · пара №47 · соперник Ким',
    /поражение по очкам/,
  ])
    expect(screen.getByText(text)).toBeTruthy();
  expect(screen.getAllByText(/2012.г..р. · до.46.кг · новички/)).toHaveLength(2);
});

test('a row is followed in place', async () => {
  backend.on(SEARCH, page([ali]));
  backend.onFollow('POST /api/follows', [ali]);
  await renderApp({ path: '/search?q=кас', me: aMe() });
  await press(/^(Следить|Подписаться).*Қасымов Әли/);
  await waitFor(() =>
    expect(backend.calls('POST /api/follows')).toMatchObject([{ body: { boxerId: 'b1' } }]),
  );
  expect(currentRoute().name).toBe('Search');
});

test('similar only: "No boxers found" stands over the similar names', async () => {
  backend.on(SEARCH, page([], { similar: [ali] }));
  await renderApp({ path: '/search?q=Kasymov' });
  await screen.findByText('Қасымов Әли');
  expect(screen.getByText('Боксёры не найдены')).toBeTruthy();
  expect(screen.getByText('Похожие фамилии')).toBeTruthy();
});

test('none: it says so, with what to try', async () => {
  backend.on(SEARCH, page());
  await renderApp({ path: '/search?q=яяяя', lang: 'kk' });
  await screen.findByText('Боксшылар табылмады');
  expect(screen.queryByText('Ұқсас тектер')).toBeNull();
});

test('filtered out: the preset tournament hides the only matches, and they are offered', async () => {
  backend.on(SEARCH, ({ query }) => (query.tournamentId === 't1' ? page([], { hidden: 1 }) : page([ali])));
  await renderApp({ path: '/tournaments/t1/search' });
  await screen.findByRole('button', { name: 'Убрать фильтр: Кубок Шымкента' });
  await type('кас');
  await screen.findByText('В других турнирах есть 1 боксёр');
  await press('Искать во всех турнирах');
  await screen.findByText('Қасымов Әли');
  expect(screen.queryByRole('button', { name: /Убрать фильтр/ })).toBeNull();
});

test('a tournament chosen in the sheet filters the same query', async () => {
  backend.on(SEARCH, ({ query }) => page(query.tournamentId === 't1' ? [ali] : [ali, artem]));
  await renderApp({ path: '/search?q=кас' });
  await press('Выбрать турнир');
  fireEvent.press(await screen.findByRole('radio', { name: /Кубок Шымкента/ }));
  await screen.findByText('Найден 1 боксёр');
});

test('failed: the old rows go, it is never "No boxers found", and a retry works', async () => {
  backend.on(SEARCH, ({ query }) => (query.q === 'ким' ? page([artem]) : new Refusal('internal', 'Broken.')));
  await renderApp({ path: '/search?q=ким' });
  await screen.findByText('Ким Артём');
  await type('кас');
  await screen.findByRole('button', { name: 'Повторить' });
  expect(screen.queryByText(/Боксёры не найдены|Ким Артём/)).toBeNull();
  backend.on(SEARCH, page([ali]));
  await press('Повторить');
  await screen.findByText('Қасымов Әли');
});

test('a long list pages, shows no boxer twice, and keeps its rows when a page fails', async () => {
  let second = new Refusal('internal', 'Broken.');
  backend.on(SEARCH, ({ query }) =>
    query.offset === '0' ? page([ali], { total: 2, nextOffset: 1 }) : second,
  );
  await renderApp({ path: '/search?q=кас' });
  await screen.findByText('Продолжение списка не загрузилось');
  second = page([ali, artem]);
  await press('Повторить');
  await screen.findByText('Ким Артём');
  expect(screen.getAllByText('Қасымов Әли')).toHaveLength(1);
});

describe('offline', () => {
  async function goOffline(bouts) {
    await renderApp({ path: '/search' });
    queryClient.setQueryData(lineUpKey('t1'), {
      tournament: aTournament(),
      clubs: [ALI.club],
      categories: [CATEGORY],
      boxers: [
        ['b1', 'Қасымов', 'Әли', 2012, 'M', 0, 0],
        ['b3', 'Өмірзақов', 'Дәулет', 2013, 'M', 0, -1],
      ],
    });
    queryClient.setQueryData(keys.schedule('t1'), { bouts });
    backend.setReachable(false);
    await restartApp('/search');
  }

  test('opened tournaments are still searched after a restart, and the screen says which', async () => {
    await goOffline([aBout()]);
    await type('кас');
    await screen.findByText('Сегодня 10:40 · ринг 2 · пара №47 · соперник Ким');
    expect(screen.getByText(/открытым на этом телефоне: Кубок Шымкента/)).toBeTruthy();
    expect(screen.getByRole('button', { name: /^(Следить|Подписаться).*Қасымов Әли/ })).toBeDisabled();
    await type('Umirzakov');
    await screen.findByText('Өмірзақов Дәулет');
    expect(screen.queryByText(/Нет заявки/)).toBeNull();
  });

  test('a row gives the latest saved result', async () => {
    await goOffline([aBout({ status: 'finished', winnerId: 'b1', resultType: 'points' })]);
    await type('кас');
    await screen.findByText('Сегодня, полуфинал: победа по очкам');
  });

  test('a name that is not saved is never "No boxers found"', async () => {
    await goOffline([]);
    await type('Иванов');
    await screen.findByText('В сохранённом такой фамилии нет');
    expect(screen.queryByText('Боксёры не найдены')).toBeNull();
  });
});

describe('before typing', () => {
  test('a search that led to a boxer is kept across a restart, repeated by a tap, and cleared', async () => {
    backend.on(SEARCH, page([ali]));
    await renderApp({ path: '/search?q=Касым' });
    await press(/Барыс · Шымкент/);
    expect(currentRoute()).toEqual({ name: 'Boxer', params: { id: 'b1' } });
    await restartApp('/search');
    await press(/Касым/);
    expect(field().props.value).toBe('Касым');
    await type('');
    await press('Очистить недавние запросы');
    expect(screen.queryByText('Касым')).toBeNull();
  });

  test('a search that led to a follow is kept too', async () => {
    backend.on(SEARCH, page([ali]));
    await renderApp({ path: '/search?q=Касым' });
    await press('Следить: Қасымов Әли');
    await restartApp('/search');
    expect(await screen.findByText('Касым')).toBeOnTheScreen();
  });

  test('followed boxers are listed', async () => {
    backend.on('GET /api/follows', { follows: [ali] });
    await renderApp({ path: '/search', me: aMe() });
    await screen.findByText('Вы следите');
    expect(screen.getByText('Қасымов Әли')).toBeTruthy();
  });

  test('the Kazakh keys type into the field, with a capital to start a word', async () => {
    await renderApp({ path: '/search' });
    await press('ө');
    await type(`${field().props.value}м`);
    await press('і');
    expect(field().props.value).toBe('Өмі');
  });
});
