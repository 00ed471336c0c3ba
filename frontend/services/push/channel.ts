import type { NotificationContentInput, NotificationResponse } from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { texts } from '../texts';
import { deviceToken, onBackendAlerts } from './backendRoute';
import * as system from './notifications';
import type { AlertTarget, PushChannel, ReminderClock, SystemAlert } from './PushChannel';

const ANDROID_CHANNEL = 'alerts';
const REMINDER = 'reminder/';
/** Android 12, the first with an "Alarms and reminders" switch. */
const EXACT_ALARM_API = 31;

function contentOf({ title, text, target }: SystemAlert, sound: boolean): NotificationContentInput {
  return { title, body: text, sound, data: { target, sound } };
}

/** Without a handler the system hides whatever comes while the app is open. */
async function prepare(): Promise<void> {
  system.setNotificationHandler({
    async handleNotification({ request }) {
      const sound = request.content.data?.sound === true;
      return { shouldShowBanner: sound, shouldShowList: true, shouldPlaySound: sound, shouldSetBadge: false };
    },
  });
  if (Platform.OS !== 'android') return;
  await system.setNotificationChannelAsync(ANDROID_CHANNEL, {
    name: texts.t('push.title'),
    importance: system.AndroidImportance.HIGH,
    enableVibrate: true,
  });
}

const reminders: ReminderClock = {
  async pending() {
    const ids = (await system.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier);
    return ids.filter((id) => id.startsWith(REMINDER)).map((id) => id.slice(REMINDER.length));
  },
  async schedule(boutId, date, alert) {
    await system.scheduleNotificationAsync({
      identifier: REMINDER + boutId,
      content: contentOf(alert, true),
      trigger: { type: system.SchedulableTriggerInputTypes.DATE, date, channelId: ANDROID_CHANNEL },
    });
  },
  cancel: (boutId) => system.cancelScheduledNotificationAsync(REMINDER + boutId),
  get openExactAlarmSettings() {
    if (Platform.OS !== 'android' || Platform.Version < EXACT_ALARM_API) return undefined;
    return () => Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM');
  },
};

/** The phone's version. */
export const pushChannel: PushChannel = {
  reminders,
  onReceive: onBackendAlerts,
  openSettings: () => Linking.openSettings(),
  dismissAll: () => system.dismissAllNotificationsAsync(),

  async register() {
    await prepare();
    return deviceToken(Platform.OS);
  },

  onOpen(handler) {
    let opened: string | undefined;
    function open(response: NotificationResponse | null): void {
      if (!response) return;
      const { request, date } = response.notification;
      // The tap that started the app can come both ways.
      if (opened === `${request.identifier}@${date}`) return;
      opened = `${request.identifier}@${date}`;
      system.clearLastNotificationResponse();
      handler((request.content.data?.target ?? {}) as AlertTarget);
    }
    const subscription = system.addNotificationResponseReceivedListener(open);
    open(system.getLastNotificationResponse());
    return () => subscription.remove();
  },

  async permission() {
    // Android reports "denied" before it has ever asked.
    const { status, canAskAgain } = await system.getPermissionsAsync();
    return status === 'granted' ? 'granted' : canAskAgain ? 'askable' : 'denied';
  },

  async askPermission() {
    // Android asks only once the app has a channel.
    await prepare();
    await system.requestPermissionsAsync();
  },

  async show(alert, sound) {
    if ((await pushChannel.permission()) !== 'granted') return false;
    await system.scheduleNotificationAsync({
      content: contentOf(alert, sound),
      trigger: { channelId: ANDROID_CHANNEL },
    });
    return true;
  },
};
