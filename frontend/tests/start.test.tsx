import { fireEvent, screen } from '@testing-library/react-native';
import { aTournament, backend, currentRoute, renderApp } from './support';

const list = (...tournaments) => backend.on('GET /api/tournaments', { tournaments });

test('the list opens on the ongoing tournaments, and a card opens its own', async () => {
  list(aTournament(), aTournament({ id: 't2', name: 'Кубок Тараза', status: 'finished', rings: 5 }));
  await renderApp();
  expect(await screen.findByRole('button', { name: /Кубок Шымкента/ })).toHaveTextContent(
    /Шымкент · 2 ринга.*12–14 марта 2027.*Идёт/,
  );
  expect(screen.queryByText('Кубок Тараза')).toBeNull();

  fireEvent.press(screen.getByRole('tab', { name: 'Скоро' }));
  expect(screen.getByText('Турниров пока нет')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('tab', { name: 'Завершены' }));
  fireEvent.press(screen.getByRole('button', { name: /5 рингов/ }));
  expect(currentRoute()).toEqual({ name: 'Tournament', params: { id: 't2' } });
});

test('with nothing ongoing it opens on what is coming', async () => {
  list(aTournament({ status: 'upcoming' }));
  await renderApp();
  expect(await screen.findByRole('tab', { name: 'Скоро' })).toBeSelected();
});

test('a long list is shown a page at a time', async () => {
  list(...Array.from({ length: 25 }, (_, index) => aTournament({ id: `t${index}` })));
  await renderApp();
  expect(await screen.findAllByText('Кубок Шымкента')).toHaveLength(20);
  fireEvent.press(screen.getByText('Показать ещё'));
  expect(screen.getAllByText('Кубок Шымкента')).toHaveLength(25);
});

test('a guest changes the language, and reaches search, with one tap each', async () => {
  await renderApp();
  await screen.findByText('Турниров пока нет');
  fireEvent.press(screen.getByRole('button', { name: 'Қаз' }));
  fireEvent.press(screen.getByRole('button', { name: 'Боксшыны табу' }));
  expect(currentRoute().name).toBe('Search');
});
