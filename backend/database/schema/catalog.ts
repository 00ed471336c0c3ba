import type { TournamentDocument } from '@boxing/core/schemas/organizer';
import type { Placement, RingRecord } from '@boxing/core/tournament/records';
import type {
  BoutStatus,
  EntryStatus,
  Level,
  ResultType,
  Sex,
  TournamentStatus,
} from '@boxing/core/vocabulary';
import {
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
} from 'drizzle-orm/pg-core';
import { users } from './accounts';
import { moment } from './columns';

/** These tables change only through `writeCatalog`, which stamps each changed row with the write's revision. */

/** One row. Updating it is the lock that puts all catalog writes in order. */
export const catalogRevision = pgTable('catalog_revision', {
  id: boolean('id').primaryKey().default(true),
  value: integer('value').notNull(),
});

export const clubs = pgTable(
  'clubs',
  {
    id: text('id').primaryKey(),
    name: text('name').notNull(),
    city: text('city').notNull(),
    federation: text('federation'),
    revision: integer('revision').notNull(),
  },
  (table) => [index().on(table.revision)],
);

export const boxers = pgTable(
  'boxers',
  {
    id: text('id').primaryKey(),
    surname: text('surname').notNull(),
    name: text('name').notNull(),
    birthDate: date('birth_date').notNull(),
    sex: text('sex').$type<Sex>().notNull(),
    heightCm: integer('height_cm'),
    clubId: text('club_id')
      .notNull()
      .references(() => clubs.id),
    photoIds: jsonb('photo_ids').$type<string[]>().notNull().default([]),
    hiddenFromRoster: boolean('hidden_from_roster').notNull().default(false),
    createdBy: text('created_by').references(() => users.id, { onDelete: 'set null' }),
    revision: integer('revision').notNull(),
  },
  (table) => [index().on(table.revision), index().on(table.clubId), index().on(table.createdBy)],
);

export const tournaments = pgTable('tournaments', {
  id: text('id').primaryKey(),
  name: text('name').notNull(),
  city: text('city').notNull(),
  startDate: date('start_date').notNull(),
  endDate: date('end_date').notNull(),
  utcOffset: text('utc_offset').notNull(),
  status: text('status').$type<TournamentStatus>(),
  rings: integer('rings').notNull(),
  /** The last write that changed its header, categories or entries. Bouts carry their own `version`. */
  revision: integer('revision').notNull(),
});

const tournamentId = () =>
  text('tournament_id')
    .notNull()
    .references(() => tournaments.id, { onDelete: 'cascade' });

/** What the panel has sent so far, which its next document is compared with. */
export const sentDocuments = pgTable('sent_documents', {
  tournamentId: tournamentId().primaryKey(),
  document: jsonb('document').$type<TournamentDocument>().notNull(),
});

export const categories = pgTable(
  'categories',
  {
    id: text('id').primaryKey(),
    tournamentId: tournamentId(),
    ageGroup: text('age_group').notNull(),
    sex: text('sex').$type<Sex>().notNull(),
    level: text('level').$type<Level>().notNull(),
    weightClass: text('weight_class').notNull(),
    published: boolean('published').notNull(),
    draw: jsonb('draw').$type<(string | null)[]>().notNull(),
  },
  (table) => [index().on(table.tournamentId)],
);

export const entries = pgTable(
  'entries',
  {
    tournamentId: tournamentId(),
    boxerId: text('boxer_id')
      .notNull()
      .references(() => boxers.id),
    categoryId: text('category_id'),
    declaredWeightKg: doublePrecision('declared_weight_kg').notNull(),
    weighedKg: doublePrecision('weighed_kg'),
    level: text('level').$type<Level>().notNull(),
    status: text('status').$type<EntryStatus>().notNull(),
    wasAccepted: boolean('was_accepted').notNull(),
    coachId: text('coach_id').references(() => users.id, { onDelete: 'set null' }),
  },
  (table) => [
    primaryKey({ columns: [table.tournamentId, table.boxerId] }),
    index().on(table.boxerId),
    index().on(table.coachId),
  ],
);

export const bouts = pgTable(
  'bouts',
  {
    slotId: text('slot_id').primaryKey(),
    id: text('id').notNull(),
    tournamentId: tournamentId(),
    categoryId: text('category_id')
      .notNull()
      .references(() => categories.id, { onDelete: 'cascade' }),
    round: integer('round').notNull(),
    position: integer('position').notNull(),
    number: integer('number'),
    day: date('day'),
    ring: integer('ring'),
    plannedTime: text('planned_time'),
    movedFrom: jsonb('moved_from').$type<Placement>(),
    status: text('status').$type<BoutStatus>().notNull(),
    winnerId: text('winner_id'),
    resultType: text('result_type').$type<ResultType>(),
    redBoxerId: text('red_boxer_id'),
    blueBoxerId: text('blue_boxer_id'),
    public: boolean('public').notNull(),
    swapped: boolean('swapped').notNull().default(false),
    calledAt: moment('called_at'),
    calledIn: integer('called_in'),
    finishedAt: moment('finished_at'),
    finishedIn: integer('finished_in'),
    version: integer('version').notNull(),
    updatedAt: moment('updated_at').notNull(),
  },
  (table) => [index().on(table.tournamentId), index().on(table.categoryId), index().on(table.version)],
);

/** What a ring's running order needs beyond its bouts. */
export const rings = pgTable(
  'rings',
  {
    tournamentId: tournamentId(),
    ring: integer('ring').notNull(),
    breaks: jsonb('breaks').$type<RingRecord['breaks']>().notNull(),
    edits: jsonb('edits').$type<RingRecord['edits']>().notNull(),
    revision: integer('revision').notNull(),
  },
  (table) => [primaryKey({ columns: [table.tournamentId, table.ring] }), index().on(table.revision)],
);
