import { remindersOf } from '@boxing/core/following/reminders';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { onSignOut } from '../services/account';
import { http } from '../services/http';
import { announce } from '../services/push/announce';
import { pushChannel } from '../services/push/channel';
import { openAlert } from '../services/push/openAlert';
import { askPermissionOnce, readPermission, usePermission } from '../services/push/permission';
import { forgetReminders, keepReminders } from '../services/push/reminders';
import { serverTime } from '../services/serverClock';
import { useAccount } from '../store/account';
import { useConnection, useOffline } from '../store/connection';
import { useFollows } from './follows';
import { useInbox } from './useInbox';
import { useMe } from './useMe';

/** Registers this device, announces the account's alerts, and opens the one that is tapped. */
export function useAlertDelivery(): void {
  const token = useAccount((account) => account.token);
  const offline = useOffline();

  useEffect(() => pushChannel.onOpen(openAlert), []);
  useEffect(() => onSignOut(() => Promise.all([forgetReminders(), pushChannel.dismissAll()])), []);
  useEffect(() => {
    if (!token) return;
    void pushChannel
      .register()
      .then((pushToken) => (offline ? undefined : http.put('/me/device', { pushToken })))
      // Alerts come on the stream without it, and it goes again with the next connection.
      .catch(() => undefined);
  }, [token, offline]);
  useEffect(() => {
    if (token) return pushChannel.onReceive((notices) => void announce(notices));
  }, [token]);
}

/** Asks once there is somebody to be alerted about, and notices a change made in the system's settings. */
export function usePermissionAfterFirstFollow(): void {
  const foreground = useConnection((connection) => connection.foreground);
  useEffect(() => {
    if (foreground) void readPermission();
  }, [foreground]);

  const following = Boolean(useFollows().query.data?.follows.length);
  const askable = usePermission(({ permission }) => permission === 'askable');
  useEffect(() => {
    if (following && askable) void askPermissionOnce();
  }, [following, askable]);
}

/** Keeps the phone's reminders in step with the schedule, the follows and the preferences. */
export function useReminders(): void {
  const { t } = useTranslation();
  const me = useMe();
  const { data, dataUpdatedAt, isSuccess, isFetchedAfterMount } = useFollows().query;
  const notices = useInbox().data?.notifications;
  const granted = usePermission(({ permission }) => permission && permission === 'granted');
  // A stored copy is no news, and until the backend has answered its clock is not known.
  const boxers = isSuccess && isFetchedAfterMount ? data.follows : undefined;
  useEffect(() => {
    if (!me || !boxers || granted === null) return;
    const knowledge = { me, boxers, notices: notices ?? [], readAt: serverTime(dataUpdatedAt) };
    void keepReminders(granted ? remindersOf(t, knowledge) : []);
  }, [t, me, boxers, notices, dataUpdatedAt, granted]);
}
