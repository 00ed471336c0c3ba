import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { writeToken } from '../services/tokenStorage';
import { backend, renderApp } from './support';
import sample from './support/cache-format-1.json';

// The sample stands for phones that have the first release. If it stops fitting, upgrade it on reading: do not mend it.
test.each([
  ['/', /Кубок Шымкента/],
  ['/following', /Ким Артём/],
  ['/boxers/b1', /158/],
  ['/bouts/cup-k1-r1p0', /Ким/],
  ['/tournaments/cup?tab=brackets&categoryId=cup-k1', /Қасымов/],
  ['/settings', /701.234.56.78/],
])('a cache in the first format opens %s with no signal', async (path, text) => {
  await AsyncStorage.multiSet(Object.entries(sample));
  await writeToken('stored-token');
  backend.setReachable(false);
  await renderApp({ path });
  expect((await screen.findAllByText(text))[0]).toBeVisible();
});

test.each([
  ['/tournaments/cup?tab=schedule', { day: '2027-03-12' }],
  ['/tournaments/cup/board/1', { ring: 1 }],
])('a schedule in the first format, which had no queues, opens %s with no signal', async (path, filter) => {
  const { updatedAt, data } = JSON.parse(sample['cache/1/["bracket","cup-k1"]']);
  const queryKey = ['schedule', 'cup', filter];
  const schedule = JSON.stringify({ queryKey, updatedAt, data: { bouts: data.bouts } });
  await AsyncStorage.multiSet([...Object.entries(sample), [`cache/1/${JSON.stringify(queryKey)}`, schedule]]);
  backend.setReachable(false);
  await renderApp({ path });
  expect(await screen.findByText('Ким Артём')).toBeOnTheScreen();
});
