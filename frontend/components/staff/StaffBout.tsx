import type { Bout } from '@boxing/core/schemas/public';
import { clockOf } from '@boxing/core/time';
import { isOver } from '@boxing/core/tournament/bouts';
import { stageName, weightClassName } from '@boxing/core/wording/boxing';
import { weekdayName } from '@boxing/core/wording/dates';
import { capitalized, dotted } from '@boxing/core/wording/phrases';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useBoutChange } from '../../hooks/useBoutChange';
import { Button } from '../kit';
import { useLook } from '../theme';
import { PairCard } from '../tournament/PairCard';

interface Action {
  title: string;
  onPress: () => void;
  disabled?: boolean;
  /** The usual next step. */
  due?: boolean;
}

export function StaffBout({ bout, onScore }: { bout: Bout; onScore: () => void }): ReactNode {
  const { t } = useTranslation();
  const { tw } = useLook();
  const { run, pending } = useBoutChange(bout);
  const { number, status, day, plannedAt } = bout;
  const title = capitalized(number === null ? stageName(t, bout.stage) : t('boxing.boutNumber', { number }));
  const details = dotted(
    [day && weekdayName(t, day), plannedAt && clockOf(plannedAt)].filter(Boolean).join(' '),
    stageName(t, bout.stage),
    weightClassName(t, bout.category.weightClass),
    bout.resultType && t(`boxing.resultType.${bout.resultType}`),
  );
  // All three keep their places as the status moves on, so that a second tap cannot land on another action.
  const actions: Action[] = isOver(bout)
    ? [{ title: t('coach.staff.correct'), onPress: onScore }]
    : [
        {
          title: t('coach.staff.prepare'),
          onPress: () => void run({ status: 'preparing' }),
          disabled: status === 'preparing',
          due: status === 'scheduled',
        },
        {
          title: t('coach.staff.call'),
          onPress: () => void run({ status: 'called' }),
          disabled: status === 'called',
          due: status === 'preparing',
        },
        { title: t('coach.staff.result'), onPress: onScore, due: status === 'called' },
      ];

  return (
    <PairCard bout={bout} title={title} details={details}>
      <View style={tw`flex-row flex-wrap gap-1.5 px-3 pb-3 pt-2`}>
        {actions.map(({ due, disabled, ...action }) => (
          <Button
            key={action.title}
            {...action}
            small
            writes
            variant={due ? (status === 'scheduled' ? 'tinted' : 'primary') : 'secondary'}
            label={`${action.title}: ${title}`}
            disabled={disabled || pending}
            style={tw`grow px-1.5`}
          />
        ))}
      </View>
    </PairCard>
  );
}
