import type { Standing } from '@boxing/core/schemas/public';
import type { Translate } from '@boxing/core/texts/translator';
import { hallNow, momentText } from '@boxing/core/wording/standing';
import type { Freshness } from '../../hooks/useFreshness';

/** "Обновлено 10:43", on the hall's clock. */
export function updatedText(
  t: Translate,
  of: Pick<Standing, 'tournament'>,
  { now, readAt }: Freshness,
): string {
  return t('following.updated', { time: momentText(t, readAt, hallNow(of, now)) });
}
