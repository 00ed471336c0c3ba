import { found, Refusal } from '@boxing/core/refusal';
import type { RoleChoice } from '@boxing/core/schemas/club';
import type { ClaimList } from '@boxing/core/schemas/panel';
import { DAY } from '@boxing/core/time';
import { and, eq, isNotNull, ne } from 'drizzle-orm';
import type { Context } from '../context';
import type { Queries } from '../database/engine';
import { users, type User } from '../database/schema/accounts';
import { boxers } from '../database/schema/catalog';
import { spend, type Allowance } from './allowances';
import { follow } from './follows';

const CLAIMS = { periodMs: DAY, code: 'too_many_claims' } as const;
const CLAIMS_BY_ACCOUNT: Allowance = { ...CLAIMS, name: 'daily claims by one account', limit: 5 };
const CLAIMS_ON_PROFILE: Allowance = { ...CLAIMS, name: 'daily claims on one profile', limit: 20 };

type RoleFields = Pick<User, 'role' | 'clubId' | 'boxerId'>;
const SPECTATOR: RoleFields = { role: 'spectator', clubId: null, boxerId: null };

async function saveRole(db: Queries, user: User, fields: Partial<RoleFields>): Promise<User> {
  const [saved] = await db
    .update(users)
    .set({ ...SPECTATOR, ...fields, roleChosen: true })
    .where(eq(users.id, user.id))
    .returning();
  return found(saved, 'account');
}

async function claim(context: Context, user: User, boxerId: string, birthDate: string): Promise<User> {
  const { db, catalog, clock } = context;
  const boxer = found(catalog.publicBoxer(boxerId), 'boxer');
  // By phone, so that deleting the account buys no more tries.
  await spend(db, CLAIMS_BY_ACCOUNT, user.phone, clock.now());
  await spend(db, CLAIMS_ON_PROFILE, boxerId, clock.now());
  if (boxer.birthDate !== birthDate)
    throw new Refusal('wrong_birth_date', "The birth date is not the profile's.");

  return db.transaction(async (tx) => {
    // Claims on one boxer take turns, so that the second gets a refusal and not a broken constraint.
    await tx.select({ id: boxers.id }).from(boxers).where(eq(boxers.id, boxerId)).for('no key update');
    if ((await tx.$count(users, and(eq(users.boxerId, boxerId), ne(users.id, user.id)))) > 0)
      throw new Refusal('already_claimed', 'Another account has claimed this profile.');
    await follow(context, tx, user.id, [boxerId]);
    return saveRole(tx, user, { role: 'boxer', boxerId });
  });
}

/** Any other role gives up the claim or the club of the one before. */
export function chooseRole(context: Context, user: User, choice: RoleChoice): Promise<User> {
  if (choice.role === 'boxer') return claim(context, user, choice.boxerId, choice.birthDate);
  if (choice.role === 'coach') found(context.catalog.clubs.get(choice.clubId), 'club');
  return saveRole(context.db, user, choice);
}

export async function listClaims({ db, catalog }: Context): Promise<ClaimList> {
  const rows = await db.select().from(users).where(isNotNull(users.boxerId)).orderBy(users.phone);
  return {
    claims: rows.map(({ phone, boxerId }) => ({ phone, boxerId: boxerId!, boxer: catalog.corner(boxerId!) })),
  };
}

/** Makes the boxer's account a spectator's, and gives it if there was one. */
export async function releaseClaim(db: Queries, boxerId: string): Promise<User | undefined> {
  const [user] = await db.update(users).set(SPECTATOR).where(eq(users.boxerId, boxerId)).returning();
  return user;
}
