import type { WriteMoment } from '@boxing/core/tournament/records';
import type { TournamentView } from '@boxing/core/tournament/view';
import type { Context } from '../context';
import type { Queries } from '../database/engine';

export interface TournamentWrite {
  before: TournamentView | undefined;
  after: TournamentView;
  moment: WriteMoment;
}

/** Records a write's alerts, in its transaction. */
export const alertOnWrite: (
  context: Context,
  tx: Queries,
  write: TournamentWrite,
) => Promise<void> = async () => {};

/** Records what is already due to a user who has just followed a boxer or changed the alert settings. */
export const alertOnInterest: (
  context: Context,
  tx: Queries,
  userId: string,
) => Promise<void> = async () => {};
