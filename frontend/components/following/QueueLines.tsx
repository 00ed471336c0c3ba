import { capitalized } from '@boxing/core/wording/phrases';
import { inRingText, movedText, ownTimeText, queueText } from '@boxing/core/wording/standing';
import { pauseText, shownStart, type AwaitedBout, type HallNow } from '@boxing/core/wording/start';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { phoneOffsetAt } from '../../services/phoneClock';
import { IconLine, Text, type IconName } from '../kit';

export interface AwaitedBoutProps {
  bout: AwaitedBout;
  hall: HallNow;
  stale: boolean;
}

/** What stands between now and the bout. An old copy's queue has surely moved, so it is left out. */
export function QueueLines({ bout, hall, stale }: AwaitedBoutProps): ReactNode {
  const { t } = useTranslation();
  const start = bout.status === 'called' ? null : shownStart(bout, hall.now);
  const moved = movedText(t, bout, hall);
  const pause = pauseText(t, bout, hall.now);
  const lines: [IconName, string | null][] = [
    ['smartphone', start && ownTimeText(t, start, phoneOffsetAt(start), hall.now)],
    ['format-list-numbered', stale ? null : queueText(t, bout)],
    ['sports-mma', stale ? null : inRingText(t, bout)],
  ];
  return (
    <>
      {moved && (
        <IconLine icon="swap-horiz">
          <Text weight="semibold" color="amber">
            {capitalized(moved)}
          </Text>
        </IconLine>
      )}
      {pause && (
        <IconLine icon={bout.breakUntil ? 'pause-circle-outline' : 'schedule'}>
          <Text weight="semibold" color={bout.breakUntil ? 'amber' : 'text'}>
            {capitalized(pause)}
          </Text>
        </IconLine>
      )}
      {lines.map(
        ([icon, line]) =>
          line && (
            <IconLine key={icon} icon={icon}>
              {capitalized(line)}
            </IconLine>
          ),
      )}
    </>
  );
}
