import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { writeToken } from '../services/tokenStorage';
import { backend, renderApp } from './support';
import sample from './support/cache-format-1.json';

// The sample stands for phones that have the first release. If it stops fitting, raise the format: do not mend it.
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
