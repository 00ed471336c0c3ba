import { clockOf } from '@boxing/core/time';
import { awaitsResult, isWithdrawn, ownTime } from '@boxing/core/tournament/bouts';
import { stageName } from '@boxing/core/wording/boxing';
import { capitalized, dotted } from '@boxing/core/wording/phrases';
import { estimatedClock, startDayName } from '@boxing/core/wording/start';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text, useNarrow } from '../kit';
import { useLook } from '../theme';
import type { AwaitedBoutProps } from './QueueLines';

interface FigureProps {
  over: string;
  /** `null` while it is not known; `under` then says so. */
  figure: string | null;
  under: string | null;
  end?: boolean;
}

function Figure({ over, figure, under, end }: FigureProps): ReactNode {
  const { tw } = useLook();
  const narrow = useNarrow();
  const align = tw.style(end && 'text-right');
  return (
    <View style={tw.style(end ? 'max-w-1/2' : 'flex-1')}>
      <Text variant="tiny" weight="semibold" color="quiet" maxFontSizeMultiplier={1.4} style={align}>
        {capitalized(over)}
      </Text>
      <Text
        variant={narrow ? 'h2' : 'h1'}
        color={figure ? 'text' : 'quiet'}
        aria-hidden={!figure}
        maxFontSizeMultiplier={1.3}
        style={align}
      >
        {capitalized(figure ?? '—')}
      </Text>
      {under && (
        <Text variant="tiny" color="quiet" maxFontSizeMultiplier={1.4} style={align}>
          {under}
        </Text>
      )}
    </View>
  );
}

/** The two things that a parent looks for, when and where, in large figures. */
export function StartFigures({ bout, hall, stale }: AwaitedBoutProps): ReactNode {
  const { t } = useTranslation();
  const { tw } = useLook();
  const own = ownTime(bout);
  const planned = own && clockOf(own);
  const unscored = awaitsResult(bout, hall.now);
  const estimated = estimatedClock(bout, hall.now);
  const day = startDayName(t, bout, hall);
  const besidePlan = planned && t('following.plannedAt', { time: planned });
  return (
    <View style={tw`flex-row gap-2`}>
      {bout.status === 'called' && !stale && !unscored ? (
        <Figure over={t('following.underWay')} figure={t('following.now')} under={besidePlan} />
      ) : estimated ? (
        <Figure
          over={dotted(day, t('following.estimate'))}
          figure={`≈\u00A0${estimated}`}
          under={besidePlan}
        />
      ) : (
        <Figure
          over={day ?? t('following.when')}
          figure={planned}
          under={
            planned
              ? t('following.planned')
              : bout.status === 'called' || isWithdrawn(bout)
                ? null
                : t('following.noTime')
          }
        />
      )}
      <Figure
        end
        over={stageName(t, bout.stage)}
        figure={bout.ring === null ? null : t('boxing.ring', { ring: bout.ring })}
        under={
          bout.ring === null
            ? t('following.noRing')
            : bout.number === null
              ? null
              : t('boxing.boutNumber', { number: bout.number })
        }
      />
    </View>
  );
}
