import type { BoxerRow } from '@boxing/core/schemas/public';
import { fullName, weightClassName } from '@boxing/core/wording/boxing';
import { capitalized, dotted } from '@boxing/core/wording/phrases';
import { decidingBout, hallNow, resultText } from '@boxing/core/wording/standing';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStack } from '../../app/routes';
import type { Freshness } from '../../hooks/useFreshness';
import { Avatar, Card, Icon, Text, Touch, useNarrow } from '../kit';
import { useLook } from '../theme';
import { StandingBody } from './StandingBody';
import { StatusPills } from './StatusPills';

interface FollowingCardProps {
  boxer: BoxerRow;
  freshness: Freshness;
  /** A button beside the name. */
  action?: ReactNode;
  /** A warning under the bout. */
  children?: ReactNode;
}

/** Answers a parent in one glance: when, where, against whom, and how the last bout ended. */
export function FollowingCard({ boxer, freshness, action, children }: FollowingCardProps): ReactNode {
  const { t } = useTranslation();
  const { tw } = useLook();
  const stack = useStack();
  const narrow = useNarrow();
  const { standing } = boxer;
  const earlier = decidingBout(standing) ? null : standing.lastBout;
  const won = earlier?.winnerId === boxer.id;
  return (
    <Card variant="row" style={tw.style('gap-3', earlier && 'pb-1')}>
      <View style={tw`flex-row items-center gap-2`}>
        <Touch
          onPress={() => stack.push('Boxer', { id: boxer.id })}
          style={tw`flex-1 flex-row items-center gap-3`}
        >
          {!narrow && <Avatar person={boxer} photo={boxer.photoUrls[0]} />}
          <View style={tw`flex-1`}>
            <Text variant="h3">{fullName(boxer)}</Text>
            <Text variant="small" color="quiet">
              {dotted(
                boxer.club.name,
                standing.category && weightClassName(t, standing.category.weightClass),
              )}
            </Text>
          </View>
        </Touch>
        {action}
      </View>
      <StatusPills standing={standing} freshness={freshness} />
      <StandingBody boxer={boxer} freshness={freshness} />
      {children}
      {earlier && (
        <Touch
          onPress={() => stack.push('Bout', { id: earlier.id })}
          style={tw`flex-row items-center gap-1.5 border-t border-line py-2`}
        >
          <Icon name={won ? 'check-circle' : 'history'} size={16} color={won ? 'green' : 'quiet'} />
          <Text variant="small" color="quiet" style={tw`flex-1`}>
            {capitalized(resultText(t, earlier, boxer.id, hallNow(standing, freshness.now)))}
          </Text>
        </Touch>
      )}
    </Card>
  );
}
