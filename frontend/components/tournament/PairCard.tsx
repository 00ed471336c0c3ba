import type { Bout } from '@boxing/core/schemas/public';
import { MINUTE } from '@boxing/core/time';
import { awaitsResult, isWithdrawn } from '@boxing/core/tournament/bouts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStack } from '../../app/routes';
import { useServerNow } from '../../hooks/useServerNow';
import { serverTime } from '../../services/serverClock';
import { Card, Pill, Text, Touch } from '../kit';
import { useLook } from '../theme';
import { BoxerLine } from './BoxerLine';

const TONES = {
  scheduled: 'neutral',
  preparing: 'amber',
  finished: 'neutral',
  cancelled: 'error',
} as const;

function CalledPill({ bout }: { bout: Bout }): ReactNode {
  const { t } = useTranslation();
  return awaitsResult(bout, useServerNow(MINUTE)) ? (
    <Pill text={t('boxing.standing.awaiting_result')} tone="amber" />
  ) : (
    <Pill text={t('boxing.boutStatus.called')} tone="solid" />
  );
}

interface PairCardProps {
  bout: Bout;
  title: string;
  details: string;
  /** A button beside the head. */
  action?: ReactNode;
  /** Drawn under the corners. */
  children?: ReactNode;
}

/** A bout: its head opens the bout, and each corner its boxer. */
export function PairCard({ bout, title, details, action, children }: PairCardProps): ReactNode {
  const { t } = useTranslation();
  const { tw } = useLook();
  const stack = useStack();
  const outcomeOf = (id: string) =>
    bout.winnerId === null ? undefined : bout.winnerId === id ? 'won' : 'lost';
  const inRing = bout.status === 'called' && !awaitsResult(bout, serverTime());
  return (
    <Card style={tw.style('overflow-hidden p-0', inRing && 'border-brand')}>
      <View style={tw`flex-row items-center border-b border-line`}>
        <Touch
          onPress={() => stack.push('Bout', { id: bout.id })}
          style={tw`flex-1 justify-center px-3.5 py-2`}
        >
          <View style={tw`flex-row flex-wrap items-center justify-between gap-x-2`}>
            <Text variant="label" weight="bold" tabular>
              {title}
            </Text>
            {bout.status === 'called' ? (
              <CalledPill bout={bout} />
            ) : (
              <Pill text={t(`boxing.boutStatus.${bout.status}`)} tone={TONES[bout.status]} />
            )}
          </View>
          {Boolean(details) && (
            <Text variant="tiny" color="quiet" tabular>
              {details}
            </Text>
          )}
        </Touch>
        {action && <View style={tw`pr-2`}>{action}</View>}
      </View>
      {(['red', 'blue'] as const).map((corner) => (
        <BoxerLine
          key={corner}
          boxer={bout[corner]}
          corner={corner}
          outcome={outcomeOf(bout[corner].id)}
          withdrawn={isWithdrawn(bout, bout[corner].id)}
        />
      ))}
      {children}
    </Card>
  );
}
