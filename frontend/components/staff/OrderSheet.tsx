import type { BoutPatch } from '@boxing/core/schemas/organizer';
import type { Bout } from '@boxing/core/schemas/public';
import { capitalized, dotted } from '@boxing/core/wording/phrases';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { changeBout, useSheetWrite } from '../../hooks/staff';
import { useOffline } from '../../store/connection';
import { FieldError, ListRow, RowGroup, Sheet, type IconName } from '../kit';
import { boutTitle, surnamesOf } from './wording';

interface OrderSheetProps {
  bout: Bout;
  /** Today's queue on its ring, with `undefined` for a hidden pair. Without one, the bout is not staff's to move. */
  waiting: (Bout | undefined)[] | undefined;
  otherRings: number[];
  onClose: () => void;
}

interface Choice {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** A change to save, or the list to choose from next. */
  does: BoutPatch | 'later' | 'ring';
}

/** Moves a bout within or between today's rings, or swaps its corners. */
export function OrderSheet({ bout, waiting, otherRings, onClose }: OrderSheetProps): ReactNode {
  const { t } = useTranslation();
  const offline = useOffline();
  const [step, setStep] = useState<'first' | 'later' | 'ring'>('first');
  const title = boutTitle(t, bout);
  const { save, pending, problem, close } = useSheetWrite(
    title,
    (patch: BoutPatch) => changeBout(bout, patch),
    onClose,
  );

  const own = waiting?.findIndex((other) => other?.id === bout.id) ?? -1;
  const later = (waiting ?? []).flatMap((other, index): Choice[] =>
    other && index > own
      ? [
          {
            title: boutTitle(t, other),
            subtitle: surnamesOf(other),
            does: { place: index + (own < 0 ? 2 : 1) },
          },
        ]
      : [],
  );
  const ring = (waiting ? otherRings : []).flatMap((other): Choice[] => {
    const [name, moved] = [
      capitalized(t('boxing.ring', { ring: other })),
      { ring: other, status: 'scheduled' } as const,
    ];
    return [
      { title: dotted(name, t('staff.atTheEnd')), does: moved },
      { title: dotted(name, t('staff.asNext')), does: { ...moved, status: 'preparing', place: 1 } },
    ];
  });
  const first: (Choice | false)[] = [
    waiting !== undefined &&
      own !== 0 && { icon: 'skip-next', title: t('staff.next'), does: { status: 'preparing', place: 1 } },
    later.length > 0 && { icon: 'low-priority', title: t('staff.later'), does: 'later' },
    ring.length > 0 && { icon: 'compare-arrows', title: t('staff.ring'), does: 'ring' },
    { icon: 'swap-horiz', title: t('staff.swap'), does: { redCorner: bout.blueBoxerId } },
  ];
  const heading = { first: surnamesOf(bout), later: t('staff.afterWhich'), ring: t('staff.ring') }[step];
  return (
    <Sheet
      visible
      title={dotted(title, heading)}
      onClose={close}
      footer={problem && <FieldError text={problem} />}
    >
      <RowGroup>
        {{ first, later, ring }[step].map((choice, index) => {
          if (!choice) return null;
          const { does, ...row } = choice;
          return (
            <ListRow
              key={`${step}/${index}`}
              {...row}
              disabled={pending || offline}
              trailing={typeof does === 'string' ? undefined : null}
              onPress={() => (typeof does === 'string' ? setStep(does) : save(does))}
            />
          );
        })}
      </RowGroup>
    </Sheet>
  );
}
