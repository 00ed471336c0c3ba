import { fireEvent, screen } from '@testing-library/react-native';
import { currentRoute, renderApp } from './support';

test('a guest starts on the tournaments, with four tabs and no sign-in', async () => {
  await renderApp();
  expect(currentRoute().name).toBe('Tournaments');
  for (const name of ['Турниры', 'Поиск', 'Подписки', 'Настройки']) {
    expect(screen.getByRole('tab', { name })).toBeVisible();
  }
});

test.each([
  ['/b/b1', 'Boxer', { id: 'b1' }],
  ['/boxers/b1', 'Boxer', { id: 'b1' }],
  ['/bouts/x1', 'Bout', { id: 'x1' }],
  [
    '/tournaments/t1?tab=brackets&categoryId=k1',
    'Tournament',
    { id: 't1', tab: 'brackets', categoryId: 'k1' },
  ],
  ['/tournaments/t1/board/2', 'Board', { tournamentId: 't1', ring: 2 }],
  ['/tournaments/t1/search', 'Search', { tournamentId: 't1' }],
])('the link %s opens its page from a cold start, and Back leads to the tabs', async (path, name, params) => {
  await renderApp({ path });
  expect(currentRoute()).toEqual({ name, params });
  fireEvent.press(await screen.findByRole('button', { name: 'Назад' }));
  expect(currentRoute().name).toBe('Tournaments');
});

test('a link that the app does not know opens the start screen', async () => {
  await renderApp({ path: '/no/such/page' });
  expect(currentRoute().name).toBe('Tournaments');
});
