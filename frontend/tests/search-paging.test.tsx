import { act, fireEvent, screen } from '@testing-library/react-native';
import { Button, Text } from '../components/kit';
import { loadNextPage, useSearch } from '../hooks/search';
import { refreshSoon } from '../services/live/refresh';
import { aBoxerRow, backend, pass, renderPart } from './support';

const REPLY_MS = 2_000;
let surname;

function Pages() {
  const search = useSearch('кас');
  return (
    <>
      <Text>{search.data?.matches.map((boxer) => boxer.surname).join()}</Text>
      <Button title="more" onPress={() => loadNextPage(search)} />
    </>
  );
}

const askForMore = () => act(async () => fireEvent.press(screen.getByRole('button', { name: 'more' })));
const change = (to) => {
  surname = to;
  refreshSoon(() => true);
  return pass(900);
};

// An endless list on a slow link, one boxer to a page.
beforeEach(async () => {
  jest.useFakeTimers();
  surname = 'old';
  backend.on('GET /api/boxers', async ({ query: { offset } }) => {
    const matches = [aBoxerRow({ id: offset, surname })];
    await new Promise((resolve) => setTimeout(resolve, REPLY_MS));
    return { matches, similar: [], total: 99, hidden: 0, nextOffset: Number(offset) + 1 };
  });
  await renderPart(<Pages />);
  await pass(2 * REPLY_MS);
});

test('a page asked for during a live refresh comes after it, once', async () => {
  await change('new');
  await askForMore();
  await askForMore();
  await pass(10 * REPLY_MS);
  expect(screen.getByText('new,new')).toBeOnTheScreen();
});

test('a change is not lost to a page that waited for the same refresh', async () => {
  await change('new');
  await askForMore();
  await change('newer');
  await pass(10 * REPLY_MS);
  expect(screen.getByText('newer,newer')).toBeOnTheScreen();
});
