import type { Reminder } from '@boxing/core/following/reminders';
import type { Notice } from '@boxing/core/schemas/account';
import { HOUR, MINUTE } from '@boxing/core/time';
import { createStored } from '../../store/stored';
import { serverTime } from '../serverClock';
import { texts } from '../texts';
import { pushChannel } from './channel';
import type { ReminderClock } from './PushChannel';

/** A ring alert sent further than this from its reminder is about a time that the reminder did not know. */
const TWIN_WINDOW = 10 * MINUTE;

/** What was handed to the system and not taken back. One that is no longer pending there has fired. */
const useHanded = createStored<{ reminders: Reminder[] }>('reminders', { reminders: [] });

let turn: Promise<unknown> = Promise.resolve();

/** The system's calls are asynchronous, so two changes at once could leave the older one standing. */
function inTurn<T>(work: (clock: ReminderClock, pending: string[]) => Promise<T>): Promise<T | undefined> {
  const clock = pushChannel.reminders;
  const done = turn
    .then(async () => clock && work(clock, await clock.pending()))
    .catch((error: unknown) => void console.warn('Reminders were not updated.', error));
  turn = done;
  return done;
}

/** Makes the system's pending reminders these and no others. */
export async function keepReminders(wanted: Reminder[]): Promise<void> {
  await inTurn(async (clock, pending) => {
    const now = serverTime();
    const handed = useHanded.getState().reminders;
    const fired = handed.filter(
      ({ boutId, at }) => !pending.includes(boutId) && at <= now && at > now - HOUR,
    );
    const coming = wanted.filter(({ at }) => at > now);
    for (const boutId of pending)
      if (!coming.some((each) => each.boutId === boutId)) await clock.cancel(boutId);
    for (const { boutId, at, text } of coming) {
      const unchanged = handed.some((each) => each.boutId === boutId && each.at === at && each.text === text);
      if (unchanged && pending.includes(boutId)) continue;
      const alert = { title: texts.t('push.types.ring'), text, target: { boutId } };
      await clock.schedule(boutId, Date.now() + at - serverTime(), alert);
    }
    useHanded.setState({ reminders: [...fired, ...coming] });
  });
}

/** Whether the notice's reminder has already sounded. One that is still pending is cancelled in its favour. */
export async function hasSoundedAsReminder({ type, boutId, sentAt }: Notice): Promise<boolean> {
  if (type !== 'ring' || boutId === null) return false;
  const sounded = await inTurn(async (clock, pending) => {
    if (pending.includes(boutId)) {
      await clock.cancel(boutId);
      return false;
    }
    const twin = (each: Reminder): boolean =>
      each.boutId === boutId && Math.abs(Date.parse(sentAt) - each.at) <= TWIN_WINDOW;
    return useHanded.getState().reminders.some(twin);
  });
  return sounded === true;
}

export async function forgetReminders(): Promise<void> {
  await keepReminders([]);
  useHanded.setState({ reminders: [] });
}
