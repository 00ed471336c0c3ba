import { hallDay } from '../time';
import { differenceOf } from '../tournament/difference';
import { allBouts, type BoutRecord, type TournamentState, type WriteMoment } from '../tournament/records';
import { queueKey } from '../tournament/rings';
import type { TournamentView } from '../tournament/view';
import { boutNews } from './bout-news';
import { bracketNews } from './bracket-news';
import type { AlertDraft } from './draft';
import { driftOf, expectedBout, timedAlerts } from './timed';

export interface TournamentWrite {
  before: TournamentView | undefined;
  after: TournamentView;
  moment: WriteMoment;
}

function boutsChangedIn(one: TournamentState, other: TournamentState): BoutRecord[] {
  return [...one.categories].flatMap(([id, state]) =>
    other.categories.get(id) === state ? [] : state.bouts,
  );
}

/**
 * The bouts whose timed alerts a write can have made due: those that it changed, and those off their plan on the
 * same rings. The rest are left to the sweep, since each costs a look at all of its followers.
 */
function stirredBouts({ before, after, moment: { now, revision } }: TournamentWrite): BoutRecord[] {
  const [was, is] = [before?.state, after.state];
  if (was?.tournament !== is.tournament || was.entries !== is.entries) return allBouts(is);
  const touched = new Set([...boutsChangedIn(was, is), ...boutsChangedIn(is, was)].map(queueKey));
  const isOffPlan = (record: BoutRecord): boolean =>
    record.movedFrom !== null || driftOf(expectedBout(after, after.present(record), now)) !== null;
  return allBouts(is).filter(
    (record) =>
      record.version === revision || (record.public && touched.has(queueKey(record)) && isOffPlan(record)),
  );
}

/** Every alert that a write may raise, in the order in which a parent should read them. */
export function alertsOfWrite(write: TournamentWrite): AlertDraft[] {
  const { before, after, moment } = write;
  const changes = differenceOf(before, after);
  const today = hallDay(moment.now, after.state.tournament.utcOffset);
  return [
    ...changes.flatMap(({ bouts }) => bouts.flatMap((change) => boutNews(after, change, today))),
    ...changes.flatMap((change) => bracketNews(after, change, moment)),
    ...timedAlerts(after, moment.now, stirredBouts(write)),
  ];
}
