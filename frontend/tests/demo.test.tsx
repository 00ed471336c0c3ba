import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DemoAccounts } from '../components/demo/DemoAccounts';
import { PretendMessage } from '../components/demo/PretendMessage';
import { backend, renderApp, renderPart } from './support';

const PHONE = '+77000000001';
const DEMO = {
  suggestion: { id: 'b1', surname: 'Қасымов', name: 'Әли' },
  accounts: [{ role: 'coach', phone: PHONE }],
};

test('the banner says that it is a demo, and opens Search with the suggested surname', async () => {
  backend.on('GET /api/demo', { demo: DEMO });
  await renderApp();
  expect(await screen.findByText('Это демо: все боксёры вымышлены')).toBeTruthy();
  fireEvent.press(screen.getByText('Найти: Қасымов'));
  expect(await screen.findByDisplayValue('Қасымов')).toBeTruthy();
});

test('sign-in offers the demo’s accounts, and shows the code as a pretend message', async () => {
  backend.on('GET /api/demo', { demo: DEMO });
  backend.on('GET /api/demo/message', { message: { text: 'Код: 123456', code: '123456' } });
  const [onPick, onUse] = [jest.fn(), jest.fn()];
  await renderPart(
    <>
      <DemoAccounts onPick={onPick} />
      <PretendMessage phone={PHONE} onUse={onUse} />
    </>,
  );
  fireEvent.press(await screen.findByText('Тренер'));
  expect(await screen.findByText('Демо: сообщение не отправлялось')).toBeTruthy();
  fireEvent.press(screen.getByText('Ввести этот код'));
  expect([onPick.mock.calls, onUse.mock.calls]).toEqual([[[PHONE]], [['123456']]]);
});

test('on any other server nothing of the demo shows, and no code is asked for', async () => {
  backend.on('GET /api/demo', { demo: null });
  await renderPart(
    <>
      <DemoAccounts onPick={jest.fn()} />
      <PretendMessage phone={PHONE} onUse={jest.fn()} />
    </>,
  );
  await waitFor(() => expect(backend.calls('GET /api/demo')).toHaveLength(1));
  expect(screen.queryByText(/демо/i)).toBeNull();
  expect(backend.calls('GET /api/demo/message')).toEqual([]);
});
