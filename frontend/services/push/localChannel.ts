import type { Notice } from '@boxing/core/schemas/account';
import type { AlertTarget, Permission, PushChannel, SystemAlert } from './PushChannel';

export interface LocalChannel extends PushChannel {
  /** What the pretend system has been asked, and how its user answers. */
  system: {
    permission: Permission;
    answer: Permission;
    questions: number;
    settingsOpened: number;
    shown: (SystemAlert & { sound: boolean })[];
    scheduled: Map<string, SystemAlert & { at: number }>;
  };
  inject(...notices: Notice[]): void;
  /** With no app running, the tap is kept for the next start. */
  tap(target: AlertTarget): void;
  reset(): void;
}

function freshSystem(): LocalChannel['system'] {
  return {
    permission: 'askable',
    answer: 'granted',
    questions: 0,
    settingsOpened: 0,
    shown: [],
    scheduled: new Map(),
  };
}

function subscribe<Handler>(handlers: Set<Handler>, handler: Handler): () => void {
  handlers.add(handler);
  return () => void handlers.delete(handler);
}

/** The version for tests: a fake token, and alerts that the test injects. */
export function createLocalChannel(): LocalChannel {
  const receivers = new Set<(notices: Notice[]) => void>();
  const openers = new Set<(target: AlertTarget) => void>();
  const taps: AlertTarget[] = [];
  const channel: LocalChannel = {
    system: freshSystem(),
    reset: () => void (channel.system = freshSystem()),
    inject: (...notices) => receivers.forEach((receive) => receive(notices)),
    tap: (target) => void (openers.size ? openers.forEach((open) => open(target)) : taps.push(target)),

    register: async () => 'local:fake-token',
    onReceive: (handler) => subscribe(receivers, handler),
    onOpen(handler) {
      taps.splice(0).forEach((target) => handler(target));
      return subscribe(openers, handler);
    },
    openSettings: async () => void channel.system.settingsOpened++,
    permission: async () => channel.system.permission,
    async askPermission() {
      channel.system.questions++;
      channel.system.permission = channel.system.answer;
    },
    async show(alert, sound) {
      if (channel.system.permission !== 'granted') return false;
      channel.system.shown.push({ ...alert, sound });
      return true;
    },
    dismissAll: async () => void (channel.system.shown = []),
    reminders: {
      pending: async () => [...channel.system.scheduled.keys()],
      schedule: async (boutId, at, alert) => void channel.system.scheduled.set(boutId, { ...alert, at }),
      cancel: async (boutId) => void channel.system.scheduled.delete(boutId),
    },
  };
  return channel;
}
