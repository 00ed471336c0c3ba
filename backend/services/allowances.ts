import { Refusal, type RefusalCode } from '@boxing/core/refusal';
import { sql } from 'drizzle-orm';
import type { Queries } from '../database/engine';
import { allowances } from '../database/schema/accounts';
import { hashOf } from './secrets';

export interface Allowance {
  /** What is counted, for the refusal: "codes for one phone". */
  name: string;
  limit: number;
  periodMs: number;
  code?: RefusalCode;
}

export function waitUntil(code: RefusalCode, message: string, until: number, now: number): Refusal {
  return new Refusal(code, message, { retryAfterSeconds: Math.ceil((until - now) / 1000) });
}

/** Counts one use by `subject`, and refuses with 429 past the limit. The period runs from the first use. */
export async function spend(db: Queries, allowance: Allowance, subject: string, now: number): Promise<void> {
  const { name, limit, periodMs, code = 'too_many_requests' } = allowance;
  const lapsed = sql`${allowances.resetsAt} <= ${new Date(now).toISOString()}`;
  const [row] = await db
    .insert(allowances)
    .values({ key: hashOf(`${name}/${subject}`), used: 1, resetsAt: now + periodMs })
    .onConflictDoUpdate({
      target: allowances.key,
      set: {
        used: sql`case when ${lapsed} then 1 else ${allowances.used} + 1 end`,
        resetsAt: sql`case when ${lapsed} then excluded.resets_at else ${allowances.resetsAt} end`,
      },
    })
    .returning();
  if (row!.used > limit)
    throw waitUntil(code, `The limit of ${limit} ${name} is used up.`, row!.resetsAt, now);
}
