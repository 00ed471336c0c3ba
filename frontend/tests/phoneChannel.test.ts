import type {
  NotificationPermissionsStatus,
  NotificationRequest,
  NotificationResponse,
} from 'expo-notifications';
import { Platform } from 'react-native';
import { pushChannel } from '../services/push/channel';
import * as notifications from '../services/push/notifications';

// Built from the package's types: it shows what we ask of the system, not that a phone obeys.
jest.mock('../services/push/notifications', () => ({
  AndroidImportance: jest.requireActual('expo-notifications/build/NotificationChannelManager.types')
    .AndroidImportance,
  SchedulableTriggerInputTypes: jest.requireActual('expo-notifications/build/Notifications.types')
    .SchedulableTriggerInputTypes,
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const system = jest.mocked(notifications);
const alert = { title: 'Выход на ринг', text: 'Скоро бой.', target: { boutId: 'x1' } };
const permit = (status: string, canAskAgain: boolean) =>
  system.getPermissionsAsync.mockResolvedValue({ status, canAskAgain } as NotificationPermissionsStatus);

beforeEach(() => jest.clearAllMocks());

test('registering gives a lasting token, and on Android makes the channel', async () => {
  expect(await pushChannel.register()).toBe(await pushChannel.register());
  expect(system.setNotificationChannelAsync.mock.calls.length > 0).toBe(Platform.OS === 'android');
});

test.each([
  ['granted', true, 'granted'],
  ['undetermined', true, 'askable'],
  ['denied', true, 'askable'],
  ['denied', false, 'denied'],
])('the status %s, when asking again is %s, counts as %s', async (status, canAskAgain, permission) => {
  permit(status, canAskAgain);
  expect(await pushChannel.permission()).toBe(permission);
  expect(await pushChannel.show(alert, true)).toBe(permission === 'granted');
});

test('a reminder is scheduled, listed and cancelled by its bout', async () => {
  await pushChannel.reminders.schedule('x1', 1_000, alert);
  const [request] = system.scheduleNotificationAsync.mock.calls[0];
  expect(request).toMatchObject({
    content: { body: alert.text, sound: true },
    trigger: { type: 'date', date: 1_000 },
  });
  system.getAllScheduledNotificationsAsync.mockResolvedValue([
    request,
    { identifier: 'other' },
  ] as NotificationRequest[]);
  expect(await pushChannel.reminders.pending()).toEqual(['x1']);
  await pushChannel.reminders.cancel('x1');
  expect(system.cancelScheduledNotificationAsync).toHaveBeenCalledWith(request.identifier);
});

test('the tap that started the app opens its alert once, though it is reported twice', async () => {
  await pushChannel.reminders.schedule('x1', 1_000, alert);
  const [request] = system.scheduleNotificationAsync.mock.calls[0];
  const response = { notification: { date: 1_000, request } } as NotificationResponse;
  system.getLastNotificationResponse.mockReturnValue(response);
  const open = jest.fn();
  pushChannel.onOpen(open);
  system.addNotificationResponseReceivedListener.mock.calls[0][0](response);
  expect(open.mock.calls).toEqual([[{ boutId: 'x1' }]]);
  expect(system.clearLastNotificationResponse).toHaveBeenCalled();
});
