import type { BoutDetail } from '@boxing/core/schemas/public';
import { HOUR } from '@boxing/core/time';
import { durationText } from '@boxing/core/wording/dates';
import { timeToStart } from '@boxing/core/wording/start';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CountdownRing } from '../kit';

/** The last hour before a bout. It counts minutes: neither a plan nor an estimate is good to the second. */
export function BoutWait({ bout, now }: { bout: BoutDetail; now: number }): ReactNode {
  const { t } = useTranslation();
  const left = timeToStart(bout, now);
  if (left === null || left > HOUR) return null;
  return (
    <CountdownRing
      size={152}
      remaining={left / HOUR}
      text={durationText(t, left)}
      caption={t(bout.estimatedAt ? 'following.bout.untilEstimate' : 'following.bout.untilStart')}
    />
  );
}
