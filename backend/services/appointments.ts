import { found } from '@boxing/core/refusal';
import type {
  ClubPut,
  CoachApproval,
  PanelCoach,
  StaffAppointment,
  StaffList,
} from '@boxing/core/schemas/panel';
import { updated, type ClubRecord } from '@boxing/core/tournament/records';
import { and, eq } from 'drizzle-orm';
import { writeCatalog } from '../catalog/write';
import type { Context } from '../context';
import { upsertAll } from '../database/bulk';
import { users } from '../database/schema/accounts';
import { coachApprovals, ringStaff } from '../database/schema/roles';

export function putClub(context: Context, id: string, fields: ClubPut): Promise<ClubRecord> {
  return writeCatalog(context, async (write) => {
    const stored = context.catalog.clubs.get(id);
    const club = stored ? updated(stored, fields) : { id, city: '', federation: null, ...fields };
    if (club !== stored) await write.saveClubs([club]);
    return club;
  });
}

/** Those who wait, longest first, then the approved, who need not have signed in yet. */
export async function listCoaches({ db, catalog }: Context): Promise<PanelCoach[]> {
  const approvals = await db.select().from(coachApprovals).orderBy(coachApprovals.phone);
  const approvedClub = new Map(approvals.map(({ phone, clubId }) => [phone, clubId]));
  const coaches = await db.select().from(users).where(eq(users.role, 'coach')).orderBy(users.createdAt);
  return [
    ...coaches
      .filter(({ phone, clubId }) => approvedClub.get(phone) !== clubId)
      .map(({ phone, clubId }) => ({ phone, clubId: clubId!, approved: false })),
    ...approvals.map((approval) => ({ ...approval, approved: true })),
  ].map((coach) => ({ ...coach, club: catalog.clubs.get(coach.clubId)! }));
}

/** A phone is approved for one club: a new approval replaces the old one. */
export async function approveCoach({ db, catalog }: Context, approval: CoachApproval): Promise<PanelCoach> {
  const { phone, clubId, approved } = approval;
  const club = found(catalog.clubs.get(clubId), 'club');
  if (approved) await upsertAll(db, coachApprovals, [coachApprovals.phone], [{ phone, clubId }]);
  else
    await db
      .delete(coachApprovals)
      .where(and(eq(coachApprovals.phone, phone), eq(coachApprovals.clubId, clubId)));
  return { ...approval, club };
}

export async function listStaff({ db }: Context, tournamentId?: string): Promise<StaffList> {
  const staff = await db
    .select()
    .from(ringStaff)
    .where(tournamentId ? eq(ringStaff.tournamentId, tournamentId) : undefined)
    .orderBy(ringStaff.tournamentId, ringStaff.phone);
  return { staff };
}

export async function appointStaff(context: Context, appointment: StaffAppointment): Promise<StaffList> {
  const { db, catalog } = context;
  const { phone, tournamentId, approved } = appointment;
  found(catalog.views.get(tournamentId), 'tournament');
  if (approved) await db.insert(ringStaff).values({ phone, tournamentId }).onConflictDoNothing();
  else
    await db
      .delete(ringStaff)
      .where(and(eq(ringStaff.phone, phone), eq(ringStaff.tournamentId, tournamentId)));
  return listStaff(context, tournamentId);
}
