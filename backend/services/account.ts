import type { Me, PreferencesPatch } from '@boxing/core/schemas/account';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../context';
import { notify, type Queries } from '../database/engine';
import { signIns, users, type User } from '../database/schema/accounts';
import { follows } from '../database/schema/follows';
import { coachApprovals, ringStaff } from '../database/schema/roles';
import { alertOnInterest } from '../listeners/alerts';
import { SIGN_OUT_CHANNEL } from '../listeners/broadcast';

/** An approval is for one club, and counts only while the user is a coach of that club. */
export async function isApprovedCoach(db: Queries, { role, phone, clubId }: User): Promise<boolean> {
  if (role !== 'coach' || clubId === null) return false;
  return (
    (await db.$count(
      coachApprovals,
      and(eq(coachApprovals.phone, phone), eq(coachApprovals.clubId, clubId)),
    )) > 0
  );
}

export async function staffTournamentIds(db: Queries, { phone }: User): Promise<string[]> {
  const rows = await db.select().from(ringStaff).where(eq(ringStaff.phone, phone));
  return rows.map((row) => row.tournamentId);
}

export async function describeUser({ db, catalog, messenger }: Context, user: User): Promise<Me> {
  return {
    ...user,
    club: catalog.clubs.get(user.clubId ?? '') ?? null,
    coachApproved: await isApprovedCoach(db, user),
    staffTournamentIds: await staffTournamentIds(db, user),
    messengerAvailable: messenger?.carriesAlerts ?? false,
  };
}

export async function savePreferences(context: Context, user: User, patch: PreferencesPatch): Promise<User> {
  if (Object.keys(patch).length === 0) return user;
  await context.db.transaction(async (tx) => {
    await tx.update(users).set(patch).where(eq(users.id, user.id));
    if (!patch.leadMinutes && !patch.alertTypes) return;
    const followed = await tx.select().from(follows).where(eq(follows.userId, user.id));
    await alertOnInterest(
      context,
      tx,
      user.id,
      followed.map(({ boxerId }) => boxerId),
    );
  });
  return { ...user, ...patch };
}

export async function savePushToken({ db }: Context, tokenHash: string, pushToken: string): Promise<void> {
  await db.update(signIns).set({ pushToken }).where(eq(signIns.tokenHash, tokenHash));
}

export async function signOut({ db }: Context, user: User, tokenHash: string): Promise<void> {
  await db.transaction(async (tx) => {
    await tx.delete(signIns).where(eq(signIns.tokenHash, tokenHash));
    await notify(tx, SIGN_OUT_CHANNEL, user.id);
  });
}

/** Sign-ins, follows, alerts and the claim go with the user's row. Boxers and results stay. */
export async function deleteAccount({ db }: Context, { id, phone }: User): Promise<void> {
  await db.transaction(async (tx) => {
    await tx.delete(users).where(eq(users.id, id));
    await tx.delete(coachApprovals).where(eq(coachApprovals.phone, phone));
    await tx.delete(ringStaff).where(eq(ringStaff.phone, phone));
    await notify(tx, SIGN_OUT_CHANNEL, id);
  });
}
