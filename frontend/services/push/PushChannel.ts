import type { Notice } from '@boxing/core/schemas/account';

/** What a tap on an alert opens. A reminder has no notice behind it. */
export interface AlertTarget extends Partial<Pick<Notice, 'boutId' | 'tournamentId' | 'categoryId'>> {
  noticeId?: string;
}

export interface SystemAlert {
  title: string;
  text: string;
  target: AlertTarget;
}

/** `askable`: not granted, and the system would still show its question. */
export type Permission = 'granted' | 'askable' | 'denied' | 'unsupported';

/** Alerts that the system raises by itself, with the app closed. Each is known by its bout's id. */
export interface ReminderClock {
  pending(): Promise<string[]>;
  /** Replaces the bout's pending reminder. `at` is on the phone's clock. */
  schedule(boutId: string, at: number, alert: SystemAlert): Promise<void>;
  cancel(boutId: string): Promise<void>;
  /** Where the system delays reminders unless the user allows exact ones. */
  openExactAlarmSettings?(): Promise<void>;
}

/** How alerts reach this device, with no push vendor. Each `on…` gives the function that stops it. */
export interface PushChannel {
  /** Prepares the device, and gives the token by which the backend knows it. */
  register(): Promise<string>;
  /** The same notice may come more than once. */
  onReceive(handler: (notices: Notice[]) => void): () => void;
  /** Also tells of the tap that started the app. */
  onOpen(handler: (target: AlertTarget) => void): () => void;
  openSettings(): Promise<void>;
  permission(): Promise<Permission>;
  askPermission(): Promise<void>;
  /** False when the system will not show it, which leaves it to the app. */
  show(alert: SystemAlert, sound: boolean): Promise<boolean>;
  dismissAll(): Promise<void>;
  /** A browser has none. */
  reminders?: ReminderClock;
}
