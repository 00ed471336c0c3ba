import type { Language } from '@boxing/core/vocabulary';

export interface Message {
  /** The same on every retry, so that the gateway can drop repeats. */
  id: string;
  kind: 'code' | 'alert';
  phone: string;
  lang: Language;
  text: string;
  code?: string;
}

export interface Messenger {
  /** Whether the gateway takes alerts as well as sign-in codes. */
  carriesAlerts: boolean;
  /** Rejects, with an error that is safe to log, unless the gateway has taken the message. */
  send(message: Message): Promise<void>;
}
