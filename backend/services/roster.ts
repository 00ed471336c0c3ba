import { randomUUID } from 'node:crypto';
import { found, invalidFields, Refusal } from '@boxing/core/refusal';
import type { Athlete, RosterBoxer } from '@boxing/core/schemas/club';
import { hallDay } from '@boxing/core/time';
import { removeEntry } from '@boxing/core/tournament/edits';
import { DEFAULT_UTC_OFFSET } from '@boxing/core/vocabulary';
import { and, eq } from 'drizzle-orm';
import { writeCatalog } from '../catalog/write';
import type { Context } from '../context';
import type { Queries } from '../database/engine';
import { boxers } from '../database/schema/catalog';
import type { Coach } from '../http/coach-access';
import { compareNames } from '../resources/entries';
import { rosterBoxer } from '../resources/roster';
import { releaseClaim } from './roles';

type BoxerRow = typeof boxers.$inferSelect;

const IDENTITY = ['surname', 'name', 'birthDate', 'sex'] as const;

/** Read from the database, since the catalog knows neither who is hidden nor who is deleted. */
export async function rosterRows(db: Queries, clubId: string): Promise<Map<string, BoxerRow>> {
  const rows = await db
    .select()
    .from(boxers)
    .where(and(eq(boxers.clubId, clubId), eq(boxers.hiddenFromRoster, false)));
  return new Map(rows.map((row) => [row.id, row]));
}

/** Another club's boxer who is not public is refused as if there were no such boxer. */
export function ownBoxer(
  { catalog }: Context,
  coach: Coach,
  roster: Map<string, BoxerRow>,
  id: string,
): BoxerRow {
  if ((catalog.publicBoxer(id)?.clubId ?? coach.clubId) !== coach.clubId)
    throw new Refusal('forbidden', `Boxer ${id} is of another club.`);
  return found(roster.get(id), 'boxer on the roster');
}

export async function findOwnBoxer(
  context: Context,
  db: Queries,
  coach: Coach,
  id: string,
): Promise<BoxerRow> {
  return ownBoxer(context, coach, await rosterRows(db, coach.clubId), id);
}

export async function listRoster({ db, catalog }: Context, coach: Coach): Promise<RosterBoxer[]> {
  const rows = await rosterRows(db, coach.clubId);
  return [...rows.values()].sort(compareNames).map((row) => rosterBoxer(catalog, row));
}

function refuseUnborn({ birthDate }: Athlete, now: number): void {
  if (birthDate >= hallDay(now, DEFAULT_UTC_OFFSET)) throw invalidFields([['birthDate', 'date']]);
}

/** Adding a hidden boxer again brings that boxer back, history and all. */
export function addAthlete(context: Context, coach: Coach, athlete: Athlete): Promise<RosterBoxer> {
  return writeCatalog(context, async ({ tx, moment: { now, revision } }) => {
    refuseUnborn(athlete, now);
    const [restored] = await tx
      .update(boxers)
      .set({ heightCm: athlete.heightCm ?? undefined, hiddenFromRoster: false, revision })
      .where(
        and(
          eq(boxers.clubId, coach.clubId),
          eq(boxers.hiddenFromRoster, true),
          ...IDENTITY.map((field) => eq(boxers[field], athlete[field])),
        ),
      )
      .returning();
    if (restored) return rosterBoxer(context.catalog, restored);
    const [added] = await tx
      .insert(boxers)
      .values({ ...athlete, id: randomUUID(), clubId: coach.clubId, createdBy: coach.id, revision })
      .returning();
    return rosterBoxer(context.catalog, added!);
  });
}

export function editAthlete(
  context: Context,
  coach: Coach,
  id: string,
  athlete: Athlete,
): Promise<RosterBoxer> {
  return writeCatalog(context, async (write) => {
    const stored = await findOwnBoxer(context, write.tx, coach, id);
    if (context.catalog.publicBoxer(id) && IDENTITY.some((field) => athlete[field] !== stored[field]))
      throw new Refusal(
        'identity_locked',
        "Only the organizer changes a public boxer's name, birth date and sex.",
      );
    refuseUnborn(athlete, write.moment.now);
    const edited = { ...stored, ...athlete };
    await write.saveBoxers([edited]);
    return rosterBoxer(context.catalog, edited);
  });
}

/** Deletes the boxer with any unaccepted entries, or only hides one who is public or drawn. */
export function removeAthlete(context: Context, coach: Coach, id: string): Promise<{ hidden: boolean }> {
  const { catalog } = context;
  return writeCatalog(context, async (write) => {
    const { tx, moment } = write;
    const { deletable } = rosterBoxer(catalog, await findOwnBoxer(context, tx, coach, id));
    if (deletable) {
      for (const { state } of catalog.views.values())
        if (state.entries.has(id)) await write.saveTournament(removeEntry(state, id));
      await releaseClaim(tx, id);
      await tx.delete(boxers).where(eq(boxers.id, id));
    } else {
      await tx
        .update(boxers)
        .set({ hiddenFromRoster: true, revision: moment.revision })
        .where(eq(boxers.id, id));
    }
    return { hidden: !deletable };
  });
}
