import { createHmac } from 'node:crypto';
import type { Messenger } from './messenger';

export interface GatewaySettings {
  url: string;
  secret: string;
  carriesAlerts: boolean;
  timeoutMs?: number;
}

/** Under the app's own 10 seconds, so that a user hears why no code came. */
const TIMEOUT_MS = 8000;

/** Posts each message to the operator's gateway, signed with the shared secret. */
export function gatewayMessenger({
  url,
  secret,
  carriesAlerts,
  timeoutMs = TIMEOUT_MS,
}: GatewaySettings): Messenger {
  return {
    carriesAlerts,
    async send(message) {
      const body = JSON.stringify(message);
      const timestamp = String(Math.floor(Date.now() / 1000));
      const signature = createHmac('sha256', secret).update(`${timestamp}.${body}`).digest('hex');
      const response = await fetch(url, {
        method: 'POST',
        headers: {
          'content-type': 'application/json',
          'x-timestamp': timestamp,
          'x-signature': `sha256=${signature}`,
        },
        body,
        redirect: 'error',
        signal: AbortSignal.timeout(timeoutMs),
      });
      // The reply may echo the code, so it is never read.
      await response.body?.cancel();
      if (!response.ok) throw new Error(`The gateway answered ${response.status}.`);
    },
  };
}
