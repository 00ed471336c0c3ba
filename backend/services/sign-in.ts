import { randomInt } from 'node:crypto';
import { Refusal } from '@boxing/core/refusal';
import type { CodeSent } from '@boxing/core/schemas/account';
import { translator } from '@boxing/core/texts/translator';
import { HOUR } from '@boxing/core/time';
import { SIGN_IN_CODE, type Language } from '@boxing/core/vocabulary';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../context';
import type { Queries } from '../database/engine';
import { signInCodes, signIns, users, type User } from '../database/schema/accounts';
import { spend, waitUntil, type Allowance } from './allowances';
import { hashOf, matchesHash, newId, newToken } from './secrets';

const { digits, validSeconds, attempts, lockSeconds, resendSeconds } = SIGN_IN_CODE;

const CODES_PER_PHONE: Allowance = { name: 'codes an hour for one phone', limit: 10, periodMs: HOUR };
/** High enough for a full hall behind one Wi-Fi address. */
const CODES_PER_ADDRESS: Allowance = { name: 'codes an hour for one address', limit: 1000, periodMs: HOUR };
const TRIES_PER_ADDRESS: Allowance = { name: 'tries an hour for one address', limit: 3000, periodMs: HOUR };
/** Bounds what the operator can be made to pay the messenger. */
const CODES_IN_ALL: Allowance = { name: 'codes an hour in all', limit: 10_000, periodMs: HOUR };

interface Applicant {
  phone: string;
  lang?: Language;
  address: string;
}

function locked(until: number, now: number): Refusal {
  return waitUntil('locked', 'Too many wrong codes: sign-in is locked for this phone.', until, now);
}

/** Holds the phone's row for the transaction, so that parallel guesses are counted one by one. */
async function holdPhone(tx: Queries, phone: string, now: number): Promise<typeof signInCodes.$inferSelect> {
  const [row] = await tx
    .insert(signInCodes)
    .values({ phone, touchedAt: now })
    .onConflictDoUpdate({ target: signInCodes.phone, set: { touchedAt: now } })
    .returning();
  if (row!.lockedUntil !== null && row!.lockedUntil > now) throw locked(row!.lockedUntil, now);
  return row!;
}

export async function sendCode(
  context: Context,
  { phone, lang = 'ru', address }: Applicant,
): Promise<CodeSent> {
  const { db, messenger, settings } = context;
  if (!messenger)
    throw new Refusal('sign_in_unavailable', 'Sign-in is unavailable: no messenger gateway is set.');
  const now = context.clock.now();
  const code = String(randomInt(10 ** digits)).padStart(digits, '0');
  const codeHash = hashOf(phone + code);

  await db.transaction(async (tx) => {
    const { resendAt } = await holdPhone(tx, phone, now);
    if (resendAt !== null && resendAt > now)
      throw waitUntil('resend_too_soon', 'A code was sent less than a minute ago.', resendAt, now);
    await spend(tx, CODES_PER_PHONE, phone, now);
    if (settings.addressLimits) {
      await spend(tx, CODES_PER_ADDRESS, address, now);
      await spend(tx, CODES_IN_ALL, '', now);
    }
    await tx
      .update(signInCodes)
      .set({ codeHash, validUntil: now + validSeconds * 1000, resendAt: now + resendSeconds * 1000 })
      .where(eq(signInCodes.phone, phone));
  });

  try {
    await messenger.send({
      id: newId(),
      kind: 'code',
      phone,
      lang,
      code,
      text: translator(lang)('boxing.codeMessage', { code }),
    });
  } catch (error) {
    context.log.warn({ err: error }, 'The gateway did not take a sign-in code.');
    // The code stays good in case it arrives late, and the user may ask again at once.
    await db
      .update(signInCodes)
      .set({ resendAt: null })
      .where(and(eq(signInCodes.phone, phone), eq(signInCodes.codeHash, codeHash)));
    throw new Refusal('messenger_failed', 'The messenger did not take the code. Try again.');
  }
  return { resendInSeconds: resendSeconds, validSeconds };
}

/** Signs a device in, and makes the account if the phone has none. */
export async function admit(
  db: Queries,
  phone: string,
  lang: Language | undefined,
  now: number,
): Promise<{ token: string; user: User }> {
  const [user] = await db
    .insert(users)
    .values({ id: newId(), phone, lang, createdAt: now })
    .onConflictDoUpdate({ target: users.phone, set: { phone } })
    .returning();
  const token = newToken();
  await db.insert(signIns).values({ tokenHash: hashOf(token), userId: user!.id, createdAt: now });
  return { token, user: user! };
}

export async function verifyCode(
  context: Context,
  { phone, lang, address }: Applicant,
  code: string,
): Promise<{ token: string; user: User }> {
  const now = context.clock.now();
  if (context.settings.addressLimits) await spend(context.db, TRIES_PER_ADDRESS, address, now);

  // A wrong try is returned rather than thrown, so that its count is committed.
  const outcome = await context.db.transaction(async (tx) => {
    const { codeHash, validUntil, wrongTries } = await holdPhone(tx, phone, now);
    const save = (changes: Partial<typeof signInCodes.$inferInsert>): Promise<unknown> =>
      tx.update(signInCodes).set(changes).where(eq(signInCodes.phone, phone));

    if (codeHash !== null && now < validUntil! && matchesHash(phone + code, codeHash)) {
      await save({ codeHash: null, wrongTries: 0 });
      return admit(tx, phone, lang, now);
    }
    const attemptsLeft = attempts - wrongTries - 1;
    if (attemptsLeft > 0) {
      await save({ wrongTries: wrongTries + 1 });
      return new Refusal('wrong_code', 'The code is wrong, used or expired.', { attemptsLeft });
    }
    const lockedUntil = now + lockSeconds * 1000;
    await save({ codeHash: null, wrongTries: 0, lockedUntil });
    return locked(lockedUntil, now);
  });
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
}
