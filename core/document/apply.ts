import { invalidFields } from '../refusal';
import { relisted } from '../ring/relisting';
import {
  boxerFields,
  categoryFields,
  clubFields,
  entryFields,
  headerFields,
  listedBoutFields,
  type DocumentReport,
  type ListedBout,
  type TournamentDocument,
} from '../schemas/organizer';
import { putEntries } from '../tournament/edits';
import {
  allBouts,
  sameValue,
  type BoxerRecord,
  type CategoryRecord,
  type ClubRecord,
  type EntryRecord,
  type TournamentRecord,
  type TournamentState,
  type WriteMoment,
} from '../tournament/records';
import { UNPLACED } from '../tournament/settle';
import { DEFAULT_UTC_OFFSET } from '../vocabulary';
import { findProblems, refuseClashes, type DocumentChanges, type Surroundings } from './check';
import { listBouts } from './listing';
import { mergeItem, mergeList, type Change, type Problem } from './merge';

export interface AppliedDocument {
  /** A draft for `settle`. */
  draft: TournamentState;
  /** The clubs and boxers that are new or changed. */
  clubs: ClubRecord[];
  boxers: BoxerRecord[];
  /** To be passed back as `lastSent` with the next document. */
  sent: TournamentDocument;
  report: DocumentReport;
}

interface Stored extends Surroundings {
  id: string;
  state: TournamentState | undefined;
  lastSent: TournamentDocument;
}

function mergeDocument(
  document: TournamentDocument,
  stored: Stored,
  problems: Problem[],
): { changes: DocumentChanges; sent: TournamentDocument } {
  const { clubs, boxers, categories, entries, bouts, ...header } = document;
  const { id, state, lastSent } = stored;
  const storedBouts = new Map(state && allBouts(state).map((bout) => [bout.id, bout]));
  const tournament = mergeItem<TournamentRecord>('', header, lastSent, state?.tournament, {
    fields: headerFields,
    defaults: { id, utcOffset: DEFAULT_UTC_OFFSET, status: null },
    problems,
  });
  const lists = {
    clubs: mergeList<ClubRecord>(clubs, lastSent.clubs, {
      name: 'clubs',
      key: 'id',
      fields: clubFields,
      defaults: { federation: null },
      stored: stored.club,
      problems,
    }),
    boxers: mergeList<BoxerRecord>(boxers, lastSent.boxers, {
      name: 'boxers',
      key: 'id',
      fields: boxerFields,
      defaults: { name: '', heightCm: null },
      stored: stored.boxer,
      problems,
    }),
    categories: mergeList<CategoryRecord>(categories, lastSent.categories, {
      name: 'categories',
      key: 'id',
      fields: categoryFields,
      defaults: { published: false, draw: [] },
      stored: (key) => state?.categories.get(key)?.category,
      problems,
    }),
    entries: mergeList<EntryRecord>(entries, lastSent.entries, {
      name: 'entries',
      key: 'boxerId',
      fields: entryFields,
      defaults: { categoryId: null, status: 'submitted', weighedKg: null },
      stored: (key) => state?.entries.get(key),
      problems,
    }),
    bouts: mergeList<ListedBout>(bouts, lastSent.bouts, {
      name: 'bouts',
      key: 'id',
      fields: listedBoutFields,
      defaults: UNPLACED,
      stored: (key) => storedBouts.get(key),
      problems,
    }),
  };
  const each = (part: 'changes' | 'sent'): object =>
    Object.fromEntries(Object.entries(lists).map(([name, list]) => [name, list[part]]));
  return {
    changes: { tournament, ...each('changes') } as DocumentChanges,
    sent: { ...lastSent, ...header, ...each('sent') },
  };
}

function tally<T extends object>(changes: Change<T>[], keyOf: (item: T) => string): DocumentReport['clubs'] {
  const changed = changes.flatMap(({ before, after }): [string, string[]][] => {
    const fields = Object.keys(after) as (keyof T & string)[];
    return before ? [[keyOf(after), fields.filter((field) => !sameValue(before[field], after[field]))]] : [];
  });
  return {
    added: changes.filter(({ before }) => !before).map(({ after }) => keyOf(after)),
    changed: changed.map(([key]) => key),
    fields: Object.fromEntries(changed),
  };
}

function reportOf(changes: DocumentChanges, before: TournamentState | undefined): DocumentReport {
  const byId = (item: { id: string }): string => item.id;
  return {
    id: changes.tournament.id,
    tournament: !before ? 'added' : before.tournament === changes.tournament ? 'unchanged' : 'changed',
    clubs: tally(changes.clubs, byId),
    boxers: tally(changes.boxers, byId),
    categories: tally(changes.categories, byId),
    entries: tally(changes.entries, (entry) => entry.boxerId),
    bouts: tally(changes.bouts, byId),
  };
}

/** Merges the panel's document into what is stored, or refuses the whole of it. */
export function applyDocument(
  document: TournamentDocument,
  stored: Stored,
  moment: WriteMoment,
): AppliedDocument {
  const missing: Problem[] = [];
  const { changes, sent } = mergeDocument(document, stored, missing);
  if (missing.length > 0) throw invalidFields(missing);
  refuseClashes(changes, stored);

  const categories = new Map(stored.state?.categories);
  for (const { after } of changes.categories)
    categories.set(after.id, { category: after, bouts: categories.get(after.id)?.bouts ?? [] });
  const merged = putEntries(
    {
      tournament: changes.tournament,
      categories,
      entries: stored.state?.entries ?? new Map(),
      rings: stored.state?.rings ?? new Map(),
    },
    changes.entries.map(({ after }) => after),
  );
  const problems = findProblems(changes, merged, stored);
  if (problems.length > 0) throw invalidFields(problems);

  return {
    draft: relisted(merged, listBouts(merged, changes.bouts, moment)),
    clubs: changes.clubs.map(({ after }) => after),
    boxers: changes.boxers.map(({ after }) => after),
    sent,
    report: reportOf(changes, stored.state),
  };
}
