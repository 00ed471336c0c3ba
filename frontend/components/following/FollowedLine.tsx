import type { BoxerRow } from '@boxing/core/schemas/public';
import { fullName } from '@boxing/core/wording/boxing';
import { briefStanding } from '@boxing/core/wording/standing';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStack } from '../../app/routes';
import type { Freshness } from '../../hooks/useFreshness';
import { Card, Icon, Text, Touch } from '../kit';
import { useLook } from '../theme';
import { accentOf, isFleeting, STANDING_LOOKS } from './standingLooks';

interface FollowedLineProps {
  boxer: BoxerRow;
  freshness: Freshness;
  /** Another followed boxer is due at the same time in another ring. */
  clashes: boolean;
  action: ReactNode;
}

/** One of many followed boxers: who, when and where. The card is a tap away. */
export function FollowedLine({ boxer, freshness, clashes, action }: FollowedLineProps): ReactNode {
  const { t } = useTranslation();
  const { tw } = useLook();
  const stack = useStack();
  const { state } = boxer.standing;
  const doubtful = freshness.stale && isFleeting(state);
  const accent = doubtful ? 'quiet' : accentOf(state);
  const line = briefStanding(t, boxer, freshness.now);
  return (
    <Card style={tw`flex-row items-center py-0.5 pl-3 pr-0.5`}>
      <Touch
        onPress={() => stack.push('Boxer', { id: boxer.id })}
        style={tw`flex-1 flex-row items-center gap-2.5 py-1`}
      >
        <Icon name={doubtful ? 'history' : STANDING_LOOKS[state].icon} color={accent} />
        <View style={tw`flex-1`}>
          <Text variant="label">{fullName(boxer)}</Text>
          <Text variant="small" color={isFleeting(state) ? accent : 'quiet'} tabular>
            {doubtful ? t('following.lastKnown', { line }) : line}
          </Text>
        </View>
        {clashes && (
          <View role="img" aria-label={t('following.clash')}>
            <Icon name="compare-arrows" color="amber" />
          </View>
        )}
      </Touch>
      {action}
    </Card>
  );
}
