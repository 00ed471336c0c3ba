import { differenceOf } from '../tournament/difference';
import { changedRings, type WriteMoment } from '../tournament/records';
import type { TournamentView } from '../tournament/view';
import { boutNews } from './bout-news';
import { bracketNews } from './bracket-news';
import type { AlertDraft } from './draft';
import { watchedBouts, type WatchedBout } from './warnings';
import { undrawnNews, withdrawalNews } from './withdrawal-news';

export interface TournamentWrite {
  before: TournamentView | undefined;
  after: TournamentView;
  moment: WriteMoment;
}

/** What a write tells every follower, in the order in which a parent should read it. */
export function newsOfWrite({ before, after, moment }: TournamentWrite): AlertDraft[] {
  const changes = differenceOf(before, after);
  const brackets = changes.flatMap((change) => bracketNews(after, change, moment));
  if (!before) return brackets;
  return [
    ...withdrawalNews(before, after, moment),
    ...changes.flatMap(({ bouts }) => bouts.flatMap((change) => boutNews(before, after, change, moment))),
    ...changes.flatMap((change) => undrawnNews(change, moment)),
    ...brackets,
  ];
}

/** The bouts whose starts a write can have moved: those on the rings that it touched. The rest are left to the sweep. */
export function boutsStirredBy({ before, after, moment }: TournamentWrite): WatchedBout[] {
  const [was, is] = [before?.state, after.state];
  if (was?.tournament !== is.tournament || was.entries !== is.entries) return watchedBouts(after, moment.now);
  const rings = changedRings(was, is);
  return watchedBouts(
    after,
    moment.now,
    ({ version, ring }) => version === moment.revision || rings.has(ring!),
  );
}
