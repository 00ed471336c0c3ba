import { invalidFields, Refusal } from '@boxing/core/refusal';
import { useQuery } from '@tanstack/react-query';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FormProvider, useForm } from 'react-hook-form';
import { FormText, markRefusedFields } from '../components/coach/FormFields';
import { CrashGuard } from '../components/frame/CrashGuard';
import { Loaded } from '../components/frame/Loaded';
import { Button, PageScreen, Text } from '../components/kit';
import { queries } from '../hooks/queries';
import { useServerNow } from '../hooks/useServerNow';
import { useWrite } from '../hooks/useWrite';
import { http } from '../services/http';
import { readToken } from '../services/tokenStorage';
import { aBoxerRow, aMe, backend, currentRoute, pass, renderPart } from './support';

const CARD = 'GET /api/boxers/b1';
const OFFLINE_BANNER = 'Вы не в сети. Показаны сохранённые данные';
const never = () => new Promise(() => {});
const press = (name) => fireEvent.press(screen.getByRole('button', { name }));

function Page() {
  const card = useQuery(queries.boxer('b1'));
  const form = useForm();
  const write = useWrite(() => http.post('/entries', {}), {
    onError: (error) => markRefusedFields(error, form.setError),
  });
  return (
    <PageScreen title="Page">
      <Loaded query={card}>{({ surname }) => <Text>{surname}</Text>}</Loaded>
      <Button title="Reload" onPress={() => card.refetch()} />
      <Button writes title="Send" onPress={() => write.run()} />
      <Button title="Unguarded" onPress={() => write.run()} />
      <FormProvider {...form}>
        <FormText name="athletes.0.declaredWeightKg" label="Weight" />
        <FormText name="tournamentId" label="Tournament" />
      </FormProvider>
    </PageScreen>
  );
}

async function showCard(options = {}) {
  backend.on(CARD, aBoxerRow());
  await renderPart(<Page />, options);
  await screen.findByText('Қасымов');
}

beforeEach(() => jest.useFakeTimers());

test('a slow call shows a skeleton, then a retry after 10 seconds, and does not count as offline', async () => {
  backend.on(CARD, never);
  await renderPart(<Page />);
  await pass(9_000);
  expect(screen.getByRole('progressbar')).toBeOnTheScreen();

  await pass(1_100);
  expect(screen.getByText('Сервер долго не отвечает')).toBeOnTheScreen();
  expect(screen.queryByText(OFFLINE_BANNER)).toBeNull();

  backend.on(CARD, aBoxerRow());
  press('Повторить');
  await screen.findByText('Қасымов');
});

test('a backend that answers nothing at all counts as offline', async () => {
  backend.on(CARD, never);
  backend.on('GET /api/health', never);
  await renderPart(<Page />);
  await pass(20_100);
  expect(screen.getByText(OFFLINE_BANNER)).toBeOnTheScreen();
});

test('an unreachable backend leaves the copy under a banner, stops writes, and heals by itself', async () => {
  await showCard();
  backend.setReachable(false);
  press('Reload');
  await screen.findByText(OFFLINE_BANNER);
  expect(screen.getByText('Қасымов')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Send/ })).toBeDisabled();

  backend.setReachable(true);
  press('Unguarded');
  await pass(10);
  expect(screen.getAllByText('Вы не в сети')).toHaveLength(2);
  expect(backend.calls('POST /api/entries')).toEqual([]);

  backend.on(CARD, aBoxerRow({ surname: 'Касымов' }));
  await pass(6_000);
  expect(screen.getByText('Касымов')).toBeOnTheScreen();
  expect(screen.queryByText(OFFLINE_BANNER)).toBeNull();
  expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled();
});

test('offline with no copy says so, and never that nothing was found', async () => {
  backend.setReachable(false);
  await renderPart(<Page />);
  await screen.findByText(/ещё не сохранена на устройстве/);
  expect(screen.queryByText('Не найдено')).toBeNull();
});

test("a page that is not the backend's, such as a Wi-Fi's login, counts as offline", async () => {
  globalThis.fetch = async () => ({ ok: true, status: 200, headers: new Map(), text: async () => '<html>' });
  await renderPart(<Page />);
  await screen.findByText(OFFLINE_BANNER);
});

test('a failed refresh keeps the old data and says that it is old', async () => {
  await showCard();
  backend.on(CARD, new Refusal('internal', ''));
  press('Reload');
  await screen.findByText(/Не удалось обновить/);
  expect(screen.getByText('Қасымов')).toBeOnTheScreen();
});

test('a 401 forgets the token and opens Sign-in', async () => {
  await showCard({ me: aMe() });
  expect(backend.calls(CARD)[0].token).toBe('test-token');
  backend.on('POST /api/entries', new Refusal('unauthorized', ''));
  press('Send');
  await waitFor(() => expect(currentRoute().name).toBe('SignIn'));
  expect(await readToken()).toBeNull();
});

test.each([
  ['coach_not_approved', 'Ждём подтверждения'],
  ['forbidden', 'У вас нет доступа'],
  ['not_found', 'Не найдено'],
])('a refusal as %s replaces the cached copy with "%s"', async (code, text) => {
  await showCard();
  backend.on(CARD, new Refusal(code, ''));
  press('Reload');
  await screen.findByText(text);
  expect(screen.queryByText('Қасымов')).toBeNull();
});

test("a 422 gives each field its error in the user's language", async () => {
  await showCard();
  backend.on(
    'POST /api/entries',
    invalidFields([
      ['athletes.0.declaredWeightKg', 'weight'],
      ['tournamentId', 'An English sentence.'],
    ]),
  );
  press('Send');
  await screen.findByText('Вес — от 20 до 150 кг');
  expect(screen.getByText('Проверьте это поле')).toBeOnTheScreen();
});

test("the clock is the server's, however the phone's is set", async () => {
  const Clock = () => <Text>{new Date(useServerNow(60_000)).toISOString()}</Text>;
  backend.setClock('2031-05-01T10:40:30Z');
  await renderPart(<Clock />);
  await http.get('/health');
  await pass(1_000);
  expect(screen.getByText('2031-05-01T10:40:00.000Z')).toBeOnTheScreen();
  await pass(30_000);
  expect(screen.getByText('2031-05-01T10:41:00.000Z')).toBeOnTheScreen();
});

test('a crash shows a way back, which drops the data that caused it', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  backend.on(CARD, aBoxerRow({ surname: { not: 'text' } }));
  await renderPart(
    <CrashGuard>
      <Page />
    </CrashGuard>,
  );
  await screen.findByText('Что-то пошло не так');
  backend.on(CARD, aBoxerRow());
  press('Повторить');
  await screen.findByText('Қасымов');
  logged.mockRestore();
});
