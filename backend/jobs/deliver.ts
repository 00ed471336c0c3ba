import type { Context } from '../context';
import type { Messenger } from '../messenger/messenger';
import { claimMessages, finishMessages, retryMessages, type Claimed } from '../services/alerts/outbox';

/** Requests to the gateway that one process has open at once. */
export const CONCURRENCY = 32;
const CLAIM_SIZE = 4 * CONCURRENCY;

/** No connection or lock is held while the gateway is waited for, so a hung one delays nothing else. */
async function sendAll(
  context: Context,
  messenger: Messenger,
  claimed: Claimed[],
  stopping: AbortSignal,
): Promise<void> {
  const done = new Set<number>();
  const errors: unknown[] = [];
  const queue = claimed.values();
  async function work(): Promise<void> {
    for (const { id, message } of queue) {
      if (stopping.aborted) return;
      try {
        if (message) await messenger.send(message);
        done.add(id);
      } catch (error) {
        errors.push(error);
      }
    }
  }
  await Promise.all(Array.from({ length: CONCURRENCY }, work));
  if (errors.length > 0)
    context.log.warn(
      { err: errors[0], failed: errors.length },
      'The gateway refused alerts; they will be retried.',
    );
  await finishMessages(context, [...done]);
  await retryMessages(
    context,
    claimed.map(({ id }) => id).filter((id) => !done.has(id)),
  );
}

/** Hands the messenger every message that is due. */
export async function deliver(context: Context, stopping: AbortSignal): Promise<void> {
  const { messenger } = context;
  while (messenger?.carriesAlerts && !stopping.aborted) {
    const claimed = await claimMessages(context, CLAIM_SIZE);
    if (claimed.length === 0) return;
    await sendAll(context, messenger, claimed, stopping);
  }
}
