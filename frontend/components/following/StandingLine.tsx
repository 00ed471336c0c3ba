import type { BoxerRow } from '@boxing/core/schemas/public';
import { MINUTE } from '@boxing/core/time';
import { standingLine } from '@boxing/core/wording/standing';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServerNow } from '../../hooks/useServerNow';
import { useOffline } from '../../store/connection';
import { Icon, Text } from '../kit';
import { useLook } from '../theme';
import { accentOf, isFleeting, STANDING_LOOKS } from './standingLooks';

interface StandingLineProps {
  boxer: Pick<BoxerRow, 'id' | 'standing'>;
  /** The standing is from an old copy, as it always is while offline. */
  stale?: boolean;
}

/** Where a boxer stands, for a row of a list. */
export function StandingLine({ boxer, stale = false }: StandingLineProps): ReactNode {
  const { t } = useTranslation();
  const { tw } = useLook();
  const now = useServerNow(MINUTE);
  const { state, nextBout } = boxer.standing;
  const doubtful = (useOffline() || stale) && isFleeting(state);
  const { icon } = STANDING_LOOKS[state];
  const accent = doubtful ? 'quiet' : accentOf(state);
  const line = standingLine(t, boxer, now);
  return (
    <View style={tw`flex-row gap-1.5`}>
      <View style={tw`pt-0.5`}>
        <Icon name={doubtful ? 'history' : icon} size={16} color={accent} />
      </View>
      <Text
        variant={nextBout && !doubtful ? 'label' : 'small'}
        color={isFleeting(state) ? accent : nextBout ? 'text' : 'quiet'}
        style={tw`shrink`}
      >
        {doubtful ? t('following.lastKnown', { line }) : line}
      </Text>
    </View>
  );
}
