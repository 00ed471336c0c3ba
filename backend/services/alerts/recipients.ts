import type { AlertDraft } from '@boxing/core/alerts/draft';
import { QUIET_AFTER_RING_ALERT } from '@boxing/core/alerts/timed';
import { oncePerKey } from '@boxing/core/once';
import { MINUTE } from '@boxing/core/time';
import { DRIFT_MINUTES } from '@boxing/core/vocabulary';
import { sql, type SQL } from 'drizzle-orm';
import type { Queries } from '../../database/engine';
import { hashOf } from '../secrets';

export interface Audience {
  now: number;
  /** Only this user, rather than every follower. */
  userId?: string;
}

/**
 * A query with a row for each draft and each user who is owed it: `n` (the draft's index), `user_id`, `lang`,
 * `news`, and `dropped` for a drift alert that comes too soon after the ring alert.
 */
export function recipientsOf(drafts: readonly AlertDraft[], { now, userId }: Audience): SQL {
  const digest = oncePerKey(hashOf);
  const rows = drafts.map((draft, n) => ({
    n,
    type: draft.type,
    key: draft.key,
    boxer_id: draft.boxerId,
    category_id: draft.categoryId,
    leads_to: draft.leadsTo,
    planned_at: draft.plannedAt,
    ring_key: draft.ringKey,
    news: draft.news && digest(draft.news),
  }));
  // The planner cannot see into the JSON, and without this list it reads every follow.
  const boxerIds = [...new Set(drafts.map(({ boxerId }) => boxerId))];
  const ms = (instant: SQL): SQL => sql`(extract(epoch from ${instant}) * 1000)::bigint`;
  // Earlier alerts are looked up by subquery: given a join, the planner reads each user's whole history.
  return sql`
    select d.n, u.id as user_id, u.lang, d.news,
      ${ms(sql`ring.sent_at`)} > ${now - QUIET_AFTER_RING_ALERT}::bigint as dropped
    from json_to_recordset(${JSON.stringify(rows)}::text::json) as d(
      n int, type text, key text, boxer_id text, category_id text,
      leads_to bigint, planned_at bigint, ring_key text, news text)
    join follows f on f.boxer_id = d.boxer_id ${userId ? sql`and f.user_id = ${userId}` : sql``}
    join users u on u.id = f.user_id
    left join lateral (
      select sent_at, planned_at from alerts
      where d.ring_key is not null and user_id = u.id and key = d.ring_key limit 1) ring on true
    where f.boxer_id = any(${sql.param(boxerIds)}::text[])
      and (u.alert_types ? d.type or (d.ring_key is not null and u.alert_types ? 'ring'))
      and (d.leads_to is null or d.leads_to - u.lead_minutes * ${MINUTE}::bigint <= ${now}::bigint)
      and (d.ring_key is null
        or abs(d.leads_to - coalesce(${ms(sql`ring.planned_at`)}, d.planned_at)) >= ${DRIFT_MINUTES * MINUTE}::bigint)
      and (d.news is null or d.news is distinct from (
        select told.news from alerts told
        where told.user_id = u.id and told.category_id = d.category_id and told.type = 'bracket'
        order by told.id desc limit 1))
      and (d.leads_to is null or (select true from alerts where user_id = u.id and key = d.key) is null)`;
}

/** The drafts that somebody is owed. Mostly there are none, and nothing needs wording or locking. */
export async function owedDrafts(
  db: Queries,
  drafts: readonly AlertDraft[],
  audience: Audience,
): Promise<AlertDraft[]> {
  if (drafts.length === 0) return [];
  const rows = await db
    .selectDistinct({ n: sql<number>`n` })
    .from(sql`(${recipientsOf(drafts, audience)}) owed`);
  const owed = new Set(rows.map(({ n }) => n));
  return drafts.filter((_, n) => owed.has(n));
}
