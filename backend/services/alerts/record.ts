import type { AlertDraft } from '@boxing/core/alerts/draft';
import { translator } from '@boxing/core/texts/translator';
import { HOUR, MINUTE } from '@boxing/core/time';
import { LANGUAGES } from '@boxing/core/vocabulary';
import { sql } from 'drizzle-orm';
import { notify, type Queries } from '../../database/engine';
import { owedDrafts, recipientsOf, type Audience } from './recipients';

/** Carries the id of each batch, once its transaction commits. */
export const ALERTS_CHANNEL = 'alerts';
/** How long the messenger keeps trying. "In 30 minutes" goes stale sooner than a result does. */
export const FRESH_FOR = { timed: 10 * MINUTE, news: HOUR } as const;

export interface Batch extends Audience {
  /** Alerts that share it make one sound and one message. */
  batch: string;
}

const iso = (at: number | null | undefined): string | null =>
  typeof at === 'number' ? new Date(at).toISOString() : null;

async function insertAlerts(tx: Queries, drafts: AlertDraft[], batch: Batch): Promise<void> {
  if (drafts.length === 0) return;
  const worded = drafts.map((draft, n) => ({
    n,
    key: draft.key,
    type: draft.type,
    texts: Object.fromEntries(LANGUAGES.map((language) => [language, draft.text(translator(language))])),
    tournament_id: draft.tournamentId,
    category_id: draft.categoryId,
    bout_id: draft.boutId,
    planned_at: iso(draft.plannedAt),
    stale_at: iso(batch.now + FRESH_FOR[draft.leadsTo === undefined ? 'news' : 'timed']),
  }));
  // One order of insertion keeps concurrent batches from deadlocking, and lets the first draft of a key win.
  // The lock skips an account that is being deleted, which would otherwise fail the organizer's write.
  await tx.execute(sql`
    with owed as (${recipientsOf(drafts, batch)} for key share of u)
    insert into alerts (user_id, key, type, text, tournament_id, category_id, bout_id,
      batch, sent_at, stale_at, planned_at, news)
    select user_id, key, type, case when dropped then null else texts ->> lang end,
      tournament_id, category_id, bout_id,
      ${batch.batch}::text, ${iso(batch.now)}::timestamptz, stale_at, planned_at, news
    from owed join json_to_recordset(${JSON.stringify(worded)}::text::json) as worded(
      n int, key text, type text, texts jsonb, tournament_id text, category_id text, bout_id text,
      planned_at timestamptz, stale_at timestamptz) using (n)
    order by user_id, n
    on conflict (user_id, key) do nothing`);
}

/** Queues a recorded batch for the messenger, and tells every process of it. */
export async function announceBatch(tx: Queries, { batch, now }: Batch): Promise<void> {
  await tx.execute(sql`
    insert into deliveries (user_id, batch, queued_at, due_at)
    select distinct a.user_id, a.batch, ${iso(now)}::timestamptz, ${iso(now)}::timestamptz
    from alerts a join users u on u.id = a.user_id
    where a.batch = ${batch} and a.text is not null and u.messenger_alerts
    on conflict do nothing`);
  await notify(tx, ALERTS_CHANNEL, batch);
}

/** Gives the drafts to all who are owed them, in a fixed number of statements however many those are. */
export async function recordAlerts(tx: Queries, drafts: readonly AlertDraft[], batch: Batch): Promise<void> {
  const owed = await owedDrafts(tx, drafts, batch);
  if (owed.length === 0) return;
  // Drift alerts go second, so that they see a ring alert of the same batch.
  for (const drift of [false, true]) {
    const part = owed.filter((draft) => (draft.ringKey !== undefined) === drift);
    await insertAlerts(tx, part, batch);
  }
  await announceBatch(tx, batch);
}
