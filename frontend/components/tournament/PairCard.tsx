import type { Bout } from '@boxing/core/schemas/public';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStack } from '../../app/routes';
import { Card, Pill, Text, Touch } from '../kit';
import { useLook } from '../theme';
import { BoxerLine } from './BoxerLine';

const TONES = {
  scheduled: 'neutral',
  preparing: 'amber',
  called: 'solid',
  finished: 'neutral',
  cancelled: 'error',
} as const;

interface PairCardProps {
  bout: Bout;
  title: string;
  details: string;
  /** Drawn under the corners. */
  children?: ReactNode;
}

/** A bout: its head opens the bout, and each corner its boxer. */
export function PairCard({ bout, title, details, children }: PairCardProps): ReactNode {
  const { t } = useTranslation();
  const { tw } = useLook();
  const stack = useStack();
  const outcomeOf = (id: string) =>
    bout.winnerId === null ? undefined : bout.winnerId === id ? 'won' : 'lost';
  return (
    <Card style={tw.style('overflow-hidden p-0', bout.status === 'called' && 'border-brand')}>
      <Touch
        onPress={() => stack.push('Bout', { id: bout.id })}
        style={tw`justify-center border-b border-line px-3.5 py-2`}
      >
        <View style={tw`flex-row flex-wrap items-center justify-between gap-x-2`}>
          <Text variant="label" weight="bold" tabular>
            {title}
          </Text>
          <Pill text={t(`boxing.boutStatus.${bout.status}`)} tone={TONES[bout.status]} />
        </View>
        {Boolean(details) && (
          <Text variant="tiny" color="quiet" tabular>
            {details}
          </Text>
        )}
      </Touch>
      <BoxerLine boxer={bout.red} corner="red" outcome={outcomeOf(bout.redBoxerId)} />
      <BoxerLine boxer={bout.blue} corner="blue" outcome={outcomeOf(bout.blueBoxerId)} />
      {children}
    </Card>
  );
}
