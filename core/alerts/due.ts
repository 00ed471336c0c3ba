import type { Expected } from '../estimate';
import { HOUR, MINUTE } from '../time';
import { isOver, isWithdrawn, ownTime, timeStillHolds } from '../tournament/bouts';
import { driftOf, expectedStart } from '../tournament/standing';
import { DRIFT_MINUTES, type AlertKind } from '../vocabulary';
import type { AwaitedBout } from '../wording/start';

/** The one rule for who is due a warning about a bout's start. Instants are epoch ms. */

/** The ring alert; the start coming within the lead time after all; and a start that was told having moved. */
export type Warning = 'ring' | 'drift' | 'early' | 'late';

export interface Follower {
  leadMinutes: number;
  alertTypes: readonly AlertKind[];
}

/** A public bout that is not over. */
export interface Approach extends Pick<Expected<unknown>, 'isNext' | 'stalled' | 'mayBeBoxing'> {
  bout: AwaitedBout;
}

/** An earlier ring or schedule alert to this user about this bout. */
export interface Told {
  cause: Warning | 'schedule';
  sentAt: number;
  start: number | null;
  /** False for a warning that the alert before it made needless. */
  shown: boolean;
}

/** An alert this recent serves as the warning, if it gave about the same start. */
const STILL_FRESH = 15 * MINUTE;
const PAUSE_BEFORE_DELAY = 10 * MINUTE;
const DELAYS_IN_A_STALL = 2;
/** A warning about a start this far from the present one was for another day. */
const ANOTHER_DAY = 8 * HOUR;

/** An alert gives the start to the minute, and later ones are measured from what it gave. */
export function toldStart(bout: AwaitedBout): number | null {
  const start = timeStillHolds(bout) ? expectedStart(bout) : null;
  return start === null ? null : Math.floor(start / MINUTE) * MINUTE;
}

/**
 * When a bout's ring alert is due: the lead time before its own time or else its estimate, or `now` once the pair
 * has been summoned. It may be in the past; `null` means that none is due or foreseen.
 */
export function ringAlertAt(bout: AwaitedBout, leadMinutes: number, now: number): number | null {
  if (isOver(bout)) return null;
  if (bout.status !== 'scheduled') return now;
  const planned = ownTime(bout);
  const start = planned === null ? toldStart(bout) : Date.parse(planned);
  return start === null || isWithdrawn(bout) ? null : start - leadMinutes * MINUTE;
}

/** A summons without a time meant "now". */
function startIn({ cause, start, sentAt }: Told): number {
  return start ?? (cause === 'schedule' ? Infinity : sentAt);
}

function correctionOf(
  start: number,
  { stalled, mayBeBoxing }: Approach,
  shown: Told[],
  now: number,
): Warning | null {
  const last = shown.at(-1)!;
  const drift = driftOf(start, startIn(last));
  if (drift !== 'late') return drift;
  const spent = stalled && shown.filter(({ cause }) => cause === 'late').length >= DELAYS_IN_A_STALL;
  return spent || mayBeBoxing || now - last.sentAt < PAUSE_BEFORE_DELAY ? null : 'late';
}

/** What this follower is due now, given all that they were told, oldest first. `served` is a warning to skip for good. */
export function dueWarning(
  approach: Approach,
  { leadMinutes, alertTypes }: Follower,
  told: readonly Told[],
  now: number,
): Warning | 'served' | null {
  const { bout, isNext } = approach;
  const [lead, start] = [leadMinutes * MINUTE, toldStart(bout)];
  const itsTurn = isNext && ownTime(bout) === null;
  const wantsRing = alertTypes.includes('ring');
  if (wantsRing && !told.some(({ cause }) => cause === 'ring'))
    if (itsTurn || (ringAlertAt(bout, leadMinutes, now) ?? Infinity) <= now) return 'ring';
  if (!wantsRing && !alertTypes.includes('schedule')) return null;

  const current = told.filter((each) => startIn(each) > now - ANOTHER_DAY);
  const shown = current.filter((each) => each.shown);
  const warnings = current.filter(({ cause }) => cause === 'ring' || cause === 'drift');
  // The ring alert went on the day that the bout was postponed from, and today's first sign of it is the call.
  if (bout.status === 'called') return wantsRing && warnings.length === 0 ? 'drift' : null;

  const last = shown.at(-1);
  const warned = last !== undefined && (startIn(last) - last.sentAt <= lead || last !== current.at(-1));
  const isNear = start === null ? bout.status === 'preparing' : start - lead <= now;
  if (isNear && !warned) {
    const aboutTheSame = last && Math.abs((start ?? now) - startIn(last)) < DRIFT_MINUTES.early * MINUTE;
    return aboutTheSame && now - last.sentAt <= STILL_FRESH ? 'served' : 'drift';
  }
  if (!last || start === null) return null;
  const awaited = warned || warnings.some((each) => Math.abs(startIn(each) - startIn(last)) < ANOTHER_DAY);
  return awaited ? correctionOf(start, approach, shown, now) : null;
}
