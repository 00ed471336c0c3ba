import type { AlertDraft } from '@boxing/core/alerts/draft';
import { oncePerKey } from '@boxing/core/once';
import { sql, type SQL } from 'drizzle-orm';
import type { Queries } from '../../database/engine';
import { hashOf } from '../secrets';

/** Each query here has a row for each draft and each user who gets it: `n` (the draft's index), `user_id`, `lang` and `news`. */

/** For news: the boxer's followers who have its type switched on. */
export function followersOf(drafts: readonly AlertDraft[]): SQL {
  const digest = oncePerKey(hashOf);
  const rows = drafts.map((draft, n) => ({
    n,
    type: draft.type,
    boxer_id: draft.boxerId,
    category_id: draft.categoryId,
    news: draft.news && digest(draft.news),
  }));
  // The planner cannot see into the JSON, and without this list it reads every follow.
  const boxerIds = [...new Set(drafts.map(({ boxerId }) => boxerId))];
  return sql`
    select d.n, u.id as user_id, u.lang, d.news
    from json_to_recordset(${JSON.stringify(rows)}::text::json) as d(
      n int, type text, boxer_id text, category_id text, news text)
    join follows f on f.boxer_id = d.boxer_id
    join users u on u.id = f.user_id
    where f.boxer_id = any(${sql.param(boxerIds)}::text[])
      and u.alert_types ? d.type
      and (d.news is null or d.news is distinct from (
        select told.news from alerts told
        where told.user_id = u.id and told.category_id = d.category_id and told.type = 'bracket'
        order by told.id desc limit 1))`;
}

/** For warnings, which name their users. */
export function usersNamedIn(drafts: readonly AlertDraft[]): SQL {
  const numbers = drafts.flatMap(({ userIds = [] }, n) => userIds.map(() => n));
  const ids = drafts.flatMap(({ userIds = [] }) => userIds);
  return sql`
    select d.n, u.id as user_id, u.lang, null as news
    from unnest(${sql.param(numbers)}::int[], ${sql.param(ids)}::text[]) as d(n, user_id)
    join users u on u.id = d.user_id`;
}

/** The news that somebody follows. Most of a draw's is for nobody, and needs no wording. */
export async function followedNews(db: Queries, drafts: readonly AlertDraft[]): Promise<AlertDraft[]> {
  if (drafts.length === 0) return [];
  const rows = await db.selectDistinct({ n: sql<number>`n` }).from(sql`(${followersOf(drafts)}) owed`);
  const owed = new Set(rows.map(({ n }) => n));
  return drafts.filter((_, n) => owed.has(n));
}
