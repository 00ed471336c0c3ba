import { showToast } from '../../store/toast';
import { texts } from '../texts';
import { deviceToken, onBackendAlerts } from './backendRoute';
import type { AlertTarget, Permission, PushChannel } from './PushChannel';

const openers = new Set<(target: AlertTarget) => void>();
const shown = new Set<Notification>();

function permission(): Permission {
  // Android's browsers show notifications only from a service worker, and the app has none.
  if (!('Notification' in window) || navigator.userAgent.includes('Android')) return 'unsupported';
  return Notification.permission === 'default' ? 'askable' : Notification.permission;
}

/** The browser's version: alerts come only while the page is open. */
export const pushChannel: PushChannel = {
  register: async () => deviceToken('web'),
  onReceive: onBackendAlerts,
  permission: async () => permission(),
  askPermission: async () => void (await Notification.requestPermission()),

  onOpen(handler) {
    openers.add(handler);
    return () => void openers.delete(handler);
  },

  /** A page cannot open the browser's settings, so it asks again or says where they are. */
  async openSettings() {
    if (permission() === 'askable') await pushChannel.askPermission();
    if (permission() !== 'granted') showToast({ text: texts.t('push.browserSettings'), tone: 'amber' });
  },

  async show({ title, text, target }, sound) {
    if (permission() !== 'granted' || document.hasFocus()) return false;
    // The tag keeps two open tabs from showing it twice.
    const notification = new Notification(title, { body: text, silent: !sound, tag: target.noticeId });
    shown.add(notification);
    notification.onclose = () => shown.delete(notification);
    notification.onclick = () => {
      window.focus();
      notification.close();
      for (const open of openers) open(target);
    };
    return true;
  },

  async dismissAll() {
    for (const notification of shown) notification.close();
  },
};
