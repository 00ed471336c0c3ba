import { UNFORESEEN } from '../estimate';
import { oncePerKey } from '../once';
import type { RingDay } from '../ring/ring-days';
import type { Translate } from '../texts/translator';
import { hallDay, MINUTE } from '../time';
import { awaitsResult, isOver, isWithdrawn, pairOf } from '../tournament/bouts';
import { allBouts, type BoutRecord } from '../tournament/records';
import type { TournamentView } from '../tournament/view';
import { LEAD_MINUTES } from '../vocabulary';
import { aboutBout, type AlertDraft } from './draft';
import { dueWarning, toldStart, type Approach, type Follower, type Told, type Warning } from './due';
import { warningText } from './wording';

/** A bout that somebody may be due a warning about. */
export interface WatchedBout extends Approach {
  slotId: string;
  /** Those whose followers are warned. */
  boxerIds: string[];
  utcOffset: string;
}

const KEENEST: Follower = { leadMinutes: LEAD_MINUTES.max, alertTypes: ['ring', 'schedule'] };

/** Warnings follow from a tournament's state and not from an event, so asking again after a restart misses nothing. */
export function watchedBouts(
  view: TournamentView,
  now: number,
  isWanted: (record: BoutRecord) => boolean = () => true,
): WatchedBout[] {
  const { status, utcOffset } = view.state.tournament;
  if (status === 'finished') return [];
  const [today, lastDay] = [hallDay(now, utcOffset), hallDay(now + LEAD_MINUTES.max * MINUTE, utcOffset)];
  const queueOf = oncePerKey(
    (ringDay: RingDay | undefined) =>
      new Map(ringDay && view.order.queueAt(ringDay, now).waiting.map((each) => [each.turn.bout, each])),
  );
  return allBouts(view.state)
    .filter(
      (record) => record.public && !isOver(record) && (record.day ?? today) >= today && isWanted(record),
    )
    .filter(
      ({ status, day, movedFrom }) =>
        status !== 'scheduled' || (day !== null && (day <= lastDay || movedFrom)),
    )
    .flatMap((record) => {
      const bout = view.awaited(view.present(record), now);
      if (awaitsResult(bout, now)) return [];
      const { isNext, stalled, mayBeBoxing } =
        queueOf(view.order.ringDayOf(record)).get(record) ?? UNFORESEEN;
      const boxerIds = pairOf(bout).filter((id) => bout.status === 'called' || !isWithdrawn(bout, id));
      return [{ bout, isNext, stalled, mayBeBoxing, slotId: record.slotId, boxerIds, utcOffset }];
    });
}

/** Whether a follower who has been told nothing could be due a warning. If not, only those who have need a look. */
export function isWithinReach(watched: WatchedBout, now: number): boolean {
  return dueWarning(watched, KEENEST, [], now) !== null;
}

function draftOf(
  { bout, slotId, utcOffset }: WatchedBout,
  boxerId: string,
  due: Warning | 'served',
  serial: number,
  now: number,
): AlertDraft {
  const served = due === 'served';
  return {
    ...aboutBout(bout, boxerId),
    type: due === 'ring' ? 'ring' : 'schedule',
    // Two processes that see the same history make the same key, so only one alert is stored.
    key: due === 'ring' ? `ring/${slotId}` : `${served ? 'drift' : due}/${slotId}/${serial}`,
    start: toldStart(bout),
    userIds: [],
    text: (t: Translate) => (served ? null : warningText(t, due, bout, boxerId, { now, utcOffset })),
  };
}

/** The warnings that are due about one bout, each with the users who are due it. */
export function warningsAbout(
  watched: WatchedBout,
  followersOf: (boxerId: string) => readonly (Follower & { userIds: string[] })[],
  toldTo: (userId: string) => readonly Told[],
  now: number,
): AlertDraft[] {
  return watched.boxerIds.flatMap((boxerId) => {
    const drafts = new Map<string, AlertDraft>();
    for (const followers of followersOf(boxerId)) {
      const dueAfter = oncePerKey((told: readonly Told[]) => dueWarning(watched, followers, told, now));
      for (const userId of followers.userIds) {
        const told = toldTo(userId);
        const due = dueAfter(told);
        if (!due) continue;
        const group = `${due}/${told.length}`;
        if (!drafts.has(group)) drafts.set(group, draftOf(watched, boxerId, due, told.length, now));
        drafts.get(group)!.userIds!.push(userId);
      }
    }
    return [...drafts.values()];
  });
}
