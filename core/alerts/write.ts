import { hallDay } from '../time';
import { differenceOf } from '../tournament/difference';
import type { WriteMoment } from '../tournament/records';
import type { TournamentView } from '../tournament/view';
import { boutNews } from './bout-news';
import { bracketNews } from './bracket-news';
import type { AlertDraft } from './draft';
import { timedAlerts } from './timed';

export interface TournamentWrite {
  before: TournamentView | undefined;
  after: TournamentView;
  moment: WriteMoment;
}

/** Every alert that a write may raise, in the order in which a parent should read them. */
export function alertsOfWrite({ before, after, moment }: TournamentWrite): AlertDraft[] {
  const changes = differenceOf(before, after);
  const today = hallDay(moment.now, after.state.tournament.utcOffset);
  return [
    ...changes.flatMap(({ bouts }) => bouts.flatMap((change) => boutNews(after, change, today))),
    ...changes.flatMap((change) => bracketNews(after, change, moment.revision)),
    ...timedAlerts(after, moment.now),
  ];
}
