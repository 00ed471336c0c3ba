import type { BoxerCard } from '@boxing/core/schemas/public';
import { fullName } from '@boxing/core/wording/boxing';
import { decimal, dotted } from '@boxing/core/wording/phrases';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, Card, Hairline, Icon, Text, type IconName } from '../kit';
import { useLook } from '../theme';

function Stat({ icon, label, value }: { icon: IconName; label: string; value: number | null }): ReactNode {
  const { t } = useTranslation();
  const { tw } = useLook();
  const figure = value === null ? null : decimal(value);
  return (
    <View
      accessible
      role="img"
      aria-label={`${label}: ${figure ?? t('following.boxer.unknown')}`}
      style={tw`flex-1 items-center gap-0.5 px-0.5`}
    >
      <Icon name={icon} size={18} color="green" />
      <Text variant="h3" maxFontSizeMultiplier={1.4}>
        {figure ?? '—'}
      </Text>
      <Text variant="tiny" color="quiet" center maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </View>
  );
}

export function BoxerHero({ boxer }: { boxer: BoxerCard }): ReactNode {
  const { t } = useTranslation();
  const { tw } = useLook();
  const { club } = boxer;
  return (
    <Card variant="detail" style={tw`gap-3.5 p-4`}>
      <View style={tw`flex-row items-center gap-3.5`}>
        <Avatar person={boxer} photo={boxer.photoUrls[0]} size={72} />
        <View style={tw`flex-1 gap-0.5`}>
          <Text role="heading" aria-level={2} variant="h2">
            {fullName(boxer)}
          </Text>
          <Text variant="small" color="quiet">
            {dotted(
              club.name,
              club.city !== club.name && club.city,
              t('boxing.birthYear', { year: boxer.birthYear }),
            )}
          </Text>
        </View>
      </View>
      <Hairline />
      <View style={tw`-mx-2 flex-row`}>
        <Stat icon="cake" label={t('following.boxer.ageLabel')} value={boxer.age} />
        <Stat icon="monitor-weight" label={t('following.boxer.weightKg')} value={boxer.weightKg} />
        <Stat icon="height" label={t('following.boxer.heightCm')} value={boxer.heightCm} />
        <Stat icon="local-fire-department" label={t('following.boxer.streak')} value={boxer.winStreak} />
      </View>
    </Card>
  );
}
