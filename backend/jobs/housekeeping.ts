import { DAY, HOUR } from '@boxing/core/time';
import { lt } from 'drizzle-orm';
import type { Context } from '../context';
import { allowances, signInCodes } from '../database/schema/accounts';
import { pruneAlerts } from '../services/alerts/inbox';

async function forgetSignInTries({ db, clock }: Context): Promise<void> {
  await db.delete(signInCodes).where(lt(signInCodes.touchedAt, clock.now() - DAY));
  await db.delete(allowances).where(lt(allowances.resetsAt, clock.now()));
}

/** Drops phones that only ever asked for a code, lapsed counters and old alerts. Gives the function that stops it. */
export function startHousekeeping(context: Context): () => void {
  const timer = setInterval(() => {
    Promise.all([forgetSignInTries(context), pruneAlerts(context)]).catch((error: unknown) =>
      context.log.warn({ err: error }, 'Housekeeping failed.'),
    );
  }, HOUR).unref();
  return () => clearInterval(timer);
}
