import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { keys } from '../services/keys';
import { CACHE_LIMITS, keepSavingCache, restoreCache, saveCache } from '../services/offlineCache';
import { queryClient } from '../services/queryClient';
import { aBoxerRow, aMe, aTournament, backend, renderApp, restartApp } from './support';

const cached = (key) => queryClient.getQueryData(key);
const storedKeys = async () => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('cache/'));

async function save(...entries) {
  const stop = keepSavingCache();
  entries.forEach(([key, data], index) => queryClient.setQueryData(key, data, { updatedAt: 1_000 + index }));
  await saveCache();
  stop();
  queryClient.clear();
}

test('what was opened reads after a restart with no signal, under the offline banner', async () => {
  backend.on('GET /api/tournaments', { tournaments: [aTournament()] });
  await renderApp();
  await screen.findByText('Кубок Шымкента');

  backend.setReachable(false);
  await restartApp();
  await screen.findByText(/Показаны сохранённые данные/);
  expect(screen.getByText('Кубок Шымкента')).toBeOnTheScreen();
});

test('a restored copy keeps the time at which it was read, however old', async () => {
  await save([keys.boxer('b1'), aBoxerRow()]);
  await restoreCache(false);
  expect(queryClient.getQueryState(keys.boxer('b1'))).toMatchObject({
    data: aBoxerRow(),
    dataUpdatedAt: 1_000,
    isInvalidated: true,
  });
});

test('a full cache drops what was read longest ago, but never the followed boxers', async () => {
  const bulk = { bouts: [], filler: 'ж'.repeat(CACHE_LIMITS.total / 4 - 2_000) };
  const schedules = ['t1', 't2', 't3', 't4', 't5', 't6'].map((id) => keys.schedule(id));
  await save(
    [keys.follows, { follows: [aBoxerRow()] }],
    [keys.boxer('b1'), aBoxerRow()],
    [keys.boxer('b2'), aBoxerRow({ id: 'b2' })],
    ...schedules.map((key) => [key, bulk]),
  );
  await restoreCache(true);
  expect(schedules.map((key) => Boolean(cached(key)))).toEqual([false, false, true, true, true, true]);
  expect([keys.follows, keys.boxer('b1'), keys.boxer('b2')].map((key) => Boolean(cached(key)))).toEqual([
    true,
    true,
    false,
  ]);
});

test('searches, and a reply too large for Android to read back, are not stored', async () => {
  await save(
    [keys.search('ким'), { matches: [] }],
    [keys.schedule('t1'), { bouts: [], filler: 'ж'.repeat(CACHE_LIMITS.entry) }],
  );
  expect(await storedKeys()).toEqual([]);
});

test("a guest's start erases what an account left behind", async () => {
  await save(
    [keys.me, aMe()],
    [keys.mine('roster'), { boxers: [] }],
    [keys.tournaments, { tournaments: [] }],
  );
  await restoreCache(false);
  expect(cached(keys.me)).toBeUndefined();
  expect(await storedKeys()).toEqual(['cache/1/["tournaments"]']);
});

test('a damaged entry and one of another format are dropped, and the rest opens', async () => {
  await save([keys.boxer('b1'), aBoxerRow()]);
  await AsyncStorage.multiSet([
    ['cache/1/["tournaments"]', '{"queryKey":["tourn'],
    ['cache/0/["boxer","b2"]', JSON.stringify({ queryKey: keys.boxer('b2'), updatedAt: 1, data: {} })],
  ]);
  await restoreCache(false);
  expect(cached(keys.boxer('b1'))).toEqual(aBoxerRow());
  expect(cached(keys.boxer('b2'))).toBeUndefined();
  expect(await storedKeys()).toEqual(['cache/1/["boxer","b1"]']);
});
