import { Refusal } from '../refusal';
import type { ListedBout } from '../schemas/organizer';
import { drawHasPairAt } from '../tournament/bracket';
import { placementProblems } from '../tournament/edits';
import {
  allBouts,
  namedBoxerIds,
  type BoxerRecord,
  type CategoryRecord,
  type ClubRecord,
  type EntryRecord,
  type TournamentRecord,
  type TournamentState,
} from '../tournament/records';
import { MAX_TOURNAMENT_BOXERS } from '../vocabulary';
import { changesSlot } from './listing';
import { at, type Change, type Problem } from './merge';

export interface DocumentChanges {
  tournament: TournamentRecord;
  clubs: Change<ClubRecord>[];
  boxers: Change<BoxerRecord>[];
  categories: Change<CategoryRecord>[];
  entries: Change<EntryRecord>[];
  bouts: Change<ListedBout>[];
}

/** What tournaments share. */
export interface Surroundings {
  club(id: string): ClubRecord | undefined;
  boxer(id: string): BoxerRecord | undefined;
  /** Whether any tournament uses the id. */
  hasCategory(id: string): boolean;
  hasBout(id: string): boolean;
}

export function refuseClashes(changes: DocumentChanges, around: Surroundings): void {
  const refuse = (code: 'id_taken' | 'different_boxer', path: string, problem: string): never => {
    throw new Refusal(code, `${path}: ${problem}`, { fields: { [path]: problem } });
  };
  for (const { path, before, after } of changes.categories)
    if (!before && around.hasCategory(after.id))
      refuse('id_taken', at(path, 'id'), `Another tournament has a category ${after.id}.`);
  for (const { path, before, after } of changes.bouts)
    if (!before && around.hasBout(after.id))
      refuse('id_taken', at(path, 'id'), `The bout id ${after.id} is in use elsewhere.`);
  for (const { path, before, after } of changes.boxers)
    if (before && before.surname !== after.surname && before.birthDate !== after.birthDate)
      refuse(
        'different_boxer',
        at(path, 'id'),
        `${after.id} is a boxer with another surname and birth date. Give a new boxer a new id.`,
      );
}

function* drawProblems(
  changes: Change<CategoryRecord>[],
  merged: TournamentState,
  known: (id: string) => boolean,
): Generator<Problem> {
  const changed = new Set(changes.map(({ after }) => after.id));
  const drawnIn = new Map<string | null, string>();
  for (const { category } of merged.categories.values())
    if (!changed.has(category.id)) for (const boxerId of category.draw) drawnIn.set(boxerId, category.id);

  for (const { path, after } of changes) {
    const { draw } = after;
    if ((draw.length & (draw.length - 1)) !== 0)
      yield [
        at(path, 'draw'),
        `A draw has 1, 2, 4, 8, … lines, not ${draw.length}. Fill it up with null for the byes.`,
      ];
    for (const [line, boxerId] of draw.entries()) {
      if (boxerId === null) continue;
      if (!known(boxerId)) yield [`${path}.draw.${line}`, `No boxer ${boxerId}.`];
      if (drawnIn.has(boxerId))
        yield [`${path}.draw.${line}`, `${boxerId} is already drawn in ${drawnIn.get(boxerId)}.`];
      drawnIn.set(boxerId, after.id);
    }
  }
}

function* boutProblems(changes: Change<ListedBout>[], merged: TournamentState): Generator<Problem> {
  for (const change of changes) {
    const { path, after } = change;
    const draw = merged.categories.get(after.categoryId)?.category.draw;
    if (!draw) yield [at(path, 'categoryId'), `No category ${after.categoryId} in this tournament.`];
    else if (draw.length > 0 && changesSlot(change) && !drawHasPairAt(draw, after.round, after.position))
      yield [
        at(path, 2 ** after.round > draw.length ? 'round' : 'position'),
        `The draw of ${after.categoryId} makes no pair at round ${after.round}, position ${after.position}. A bye is not a bout.`,
      ];
    for (const [field, problem] of placementProblems(after, merged.tournament))
      yield [at(path, field), problem];
  }
  const changed = new Set(changes.map(({ after }) => after.id));
  for (const bout of allBouts(merged))
    if (!changed.has(bout.id))
      for (const [field, problem] of placementProblems(bout, merged.tournament))
        yield [
          field === 'ring' ? 'rings' : bout.day! < merged.tournament.startDate ? 'startDate' : 'endDate',
          `Move bout ${bout.id} first. ${problem}`,
        ];
}

function* referenceProblems(
  changes: DocumentChanges,
  merged: TournamentState,
  around: Surroundings,
): Generator<Problem> {
  const sentClubs = new Set(changes.clubs.map(({ after }) => after.id));
  const sentBoxers = new Set(changes.boxers.map(({ after }) => after.id));
  const knownBoxer = (id: string): boolean => sentBoxers.has(id) || around.boxer(id) !== undefined;

  for (const { path, after } of changes.boxers)
    if (!sentClubs.has(after.clubId) && !around.club(after.clubId))
      yield [at(path, 'clubId'), `No club ${after.clubId}.`];
  for (const { path, after } of changes.entries) {
    if (!knownBoxer(after.boxerId)) yield [at(path, 'boxerId'), `No boxer ${after.boxerId}.`];
    if (after.categoryId && !merged.categories.has(after.categoryId))
      yield [at(path, 'categoryId'), `No category ${after.categoryId} in this tournament.`];
  }
  yield* drawProblems(changes.categories, merged, knownBoxer);
}

/** Everything that would make the merged tournament inconsistent, each at its place in the document. */
export function findProblems(
  changes: DocumentChanges,
  merged: TournamentState,
  around: Surroundings,
): Problem[] {
  if (merged.tournament.endDate < merged.tournament.startDate)
    return [['endDate', 'It is before startDate.']];
  if (namedBoxerIds(merged).size > MAX_TOURNAMENT_BOXERS)
    return [['boxers', `A tournament holds at most ${MAX_TOURNAMENT_BOXERS} boxers.`]];
  return [...referenceProblems(changes, merged, around), ...boutProblems(changes.bouts, merged)];
}
