import { ringAlertAt } from '../alerts/due';
import { warningText } from '../alerts/wording';
import type { Me, Notice } from '../schemas/account';
import type { BoxerRow } from '../schemas/public';
import type { Translate } from '../texts/translator';
import { hallNow, momentText } from '../wording/standing';

/** iOS keeps 64 pending notifications and silently drops the rest. */
const MAX_REMINDERS = 60;

/** The phone's own copy of a ring alert. `at` is on the server's clock. */
export interface Reminder {
  boutId: string;
  at: number;
  text: string;
}

export function usesMessenger(me: Pick<Me, 'messengerAlerts' | 'messengerAvailable'>): boolean {
  return me.messengerAlerts && me.messengerAvailable;
}

interface Knowledge {
  me: Me;
  boxers: readonly BoxerRow[];
  notices: readonly Notice[];
  /** When the boxers were read, which a reminder tells, since it knows nothing later. */
  readAt: number;
}

/** One for each bout whose ring alert is still to come, soonest first. */
export function remindersOf(t: Translate, { me, boxers, notices, readAt }: Knowledge): Reminder[] {
  if (usesMessenger(me) || !me.alertTypes.includes('ring')) return [];
  const covered = new Set(notices.filter(({ type }) => type === 'ring').map(({ boutId }) => boutId));
  const reminders: Reminder[] = [];
  for (const { id, standing } of boxers) {
    const bout = standing.nextBout;
    const at = bout && ringAlertAt(bout, me.leadMinutes, readAt);
    if (!bout || at === null || at <= readAt || covered.has(bout.id)) continue;
    covered.add(bout.id);
    const hall = hallNow(standing, at);
    const text = t('push.reminder', {
      text: warningText(t, 'ring', bout, id, hall),
      time: momentText(t, readAt, hall),
    });
    reminders.push({ boutId: bout.id, at, text });
  }
  return reminders.sort((a, b) => a.at - b.at).slice(0, MAX_REMINDERS);
}
