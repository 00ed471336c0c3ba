import type { BoutPatch } from '@boxing/core/schemas/organizer';
import { clockOf } from '@boxing/core/time';
import { isOver, ownTime } from '@boxing/core/tournament/bouts';
import type { Bout } from '@boxing/core/schemas/public';
import { stageName, weightClassName } from '@boxing/core/wording/boxing';
import { dayName } from '@boxing/core/wording/dates';
import { capitalized, dotted } from '@boxing/core/wording/phrases';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { changeBout, useTapWrite } from '../../hooks/staff';
import { Button, IconButton } from '../kit';
import { useLook } from '../theme';
import { PairCard } from '../tournament/PairCard';
import { boutTitle } from './wording';

export type OpenedSheet = { boutId: string } & ({ kind: 'order' } | { kind: 'result'; winnerId?: string });

type Action = Pick<ComponentProps<typeof Button>, 'title' | 'variant' | 'disabled' | 'onPress'>;

interface StaffBoutProps {
  bout: Bout;
  today: string;
  /** The bout in the ring or the next one. */
  onTop: boolean;
  /** Shared by all cards, since a tap moves another card under the finger. */
  singleTap: (act: () => void) => void;
  onOpen: (sheet: OpenedSheet) => void;
}

export function StaffBout({ bout, today, onTop, singleTap, onOpen }: StaffBoutProps): ReactNode {
  const { t } = useTranslation();
  const { tw } = useLook();
  const { id: boutId, status, day } = bout;
  const [title, planned] = [boutTitle(t, bout), ownTime(bout)];
  const { run, pending } = useTapWrite(title, (patch: BoutPatch) => changeBout(bout, patch));
  const details = dotted(
    day !== null && day !== today && dayName(t, day, today),
    planned && clockOf(planned),
    stageName(t, bout.stage),
    weightClassName(t, bout.category.weightClass),
    bout.resultType && t(`boxing.resultType.${bout.resultType}`),
  );
  const write = (patch: BoutPatch) => (): void => singleTap(() => void run(patch));
  const score = (winnerId?: string) => (): void => onOpen({ boutId, kind: 'result', winnerId });

  function actionsOf(): Action[] {
    if (isOver(bout)) return [{ title: t('staff.correct'), onPress: score() }];
    if (status !== 'called')
      return [
        {
          title: t('staff.prepare'),
          onPress: write({ status: 'preparing' }),
          disabled: status === 'preparing',
        },
        {
          title: t('staff.call'),
          onPress: write({ status: 'called' }),
          variant: onTop ? 'primary' : undefined,
        },
        { title: t('staff.result'), onPress: score() },
      ];
    return [
      ...(['red', 'blue'] as const).map((corner) => ({
        title: t(`staff.won.${corner}`),
        onPress: score(bout[corner].id),
        variant: corner,
      })),
      { title: t('staff.repeatCall'), onPress: write({ repeatCall: true }) },
    ];
  }

  const menu = !isOver(bout) && (
    <IconButton
      icon="more-horiz"
      label={`${t('staff.order')}: ${title}`}
      onPress={() => onOpen({ boutId, kind: 'order' })}
    />
  );
  return (
    <PairCard bout={bout} title={title} details={capitalized(details)} action={menu}>
      <View style={tw`flex-row flex-wrap gap-1.5 px-3 pb-3 pt-2`}>
        {actionsOf().map(({ variant = 'secondary', disabled, ...action }) => (
          <Button
            key={action.title}
            {...action}
            small
            writes
            variant={variant}
            label={`${action.title}: ${title}`}
            disabled={disabled || pending}
            style={tw.style('grow px-1.5', status === 'called' && 'basis-2/5')}
          />
        ))}
      </View>
    </PairCard>
  );
}
