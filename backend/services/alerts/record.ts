import type { AlertDraft } from '@boxing/core/alerts/draft';
import type { WatchedBout } from '@boxing/core/alerts/warnings';
import { translator } from '@boxing/core/texts/translator';
import { HOUR, MINUTE } from '@boxing/core/time';
import { LANGUAGES } from '@boxing/core/vocabulary';
import { sql, type SQL } from 'drizzle-orm';
import { notify, type Queries } from '../../database/engine';
import { followedNews, followersOf, usersNamedIn } from './recipients';
import { dueWarnings } from './warnings';

/** Carries the id of each batch, once its transaction commits. */
export const ALERTS_CHANNEL = 'alerts';
/** How long the messenger keeps trying. "In 30 minutes" goes stale sooner than a result does. */
export const FRESH_FOR = { timed: 10 * MINUTE, news: HOUR } as const;

export interface Batch {
  now: number;
  /** Alerts that share it make one sound and one message. */
  batch: string;
}

const iso = (at: number | null | undefined): string | null =>
  typeof at === 'number' ? new Date(at).toISOString() : null;

async function insertAlerts(
  tx: Queries,
  drafts: AlertDraft[],
  recipientsOf: (drafts: AlertDraft[]) => SQL,
  { now, batch }: Batch,
): Promise<void> {
  if (drafts.length === 0) return;
  const worded = drafts.map((draft, n) => ({
    n,
    key: draft.key,
    type: draft.type,
    texts: Object.fromEntries(LANGUAGES.map((language) => [language, draft.text(translator(language))])),
    tournament_id: draft.tournamentId,
    category_id: draft.categoryId,
    bout_id: draft.boutId,
    planned_at: iso(draft.start),
    stale_at: iso(now + FRESH_FOR[draft.userIds ? 'timed' : 'news']),
  }));
  // One order of insertion keeps concurrent batches from deadlocking, and lets the first draft of a key win.
  // The lock skips an account that is being deleted, which would otherwise fail the organizer's write.
  await tx.execute(sql`
    with owed as (${recipientsOf(drafts)} for key share of u)
    insert into alerts (user_id, key, type, text, tournament_id, category_id, bout_id,
      batch, sent_at, stale_at, planned_at, news)
    select user_id, key, type, texts ->> lang, tournament_id, category_id, bout_id,
      ${batch}::text, ${iso(now)}::timestamptz, stale_at, planned_at, news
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

interface Occasion {
  news?: AlertDraft[];
  /** The bouts that somebody may be due a warning about. */
  watched: WatchedBout[];
  /** Warns only this user. */
  userId?: string;
}

/** Alerts all who are owed it, in a fixed number of statements however many those are. */
export async function recordAlerts(
  tx: Queries,
  { news = [], watched, userId }: Occasion,
  batch: Batch,
): Promise<void> {
  const followed = await followedNews(tx, news);
  await insertAlerts(tx, followed, followersOf, batch);
  // Warnings go second, since the news may have given the new start already.
  const warnings = await dueWarnings(tx, watched, batch.now, userId);
  await insertAlerts(tx, warnings, usersNamedIn, batch);
  if (followed.length + warnings.length > 0) await announceBatch(tx, batch);
}
