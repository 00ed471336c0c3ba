import { HOUR } from '@boxing/core/time';
import { countdownText, timeToStart, type AwaitedBout } from '@boxing/core/wording/start';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Freshness } from '../../hooks/useFreshness';
import { Pill } from '../kit';

/** An old copy still counts down to its time, but never claims that the bout is about to start. */
export function Countdown({ bout, freshness }: { bout: AwaitedBout; freshness: Freshness }): ReactNode {
  const { t } = useTranslation();
  const left = timeToStart(bout, freshness.now);
  const text = countdownText(t, bout, freshness.now);
  if (!text || (left === null && freshness.stale)) return null;
  return <Pill icon="timer" tone={(left ?? 0) <= HOUR ? 'amber' : 'neutral'} text={text} />;
}
