import type { Tournament } from '@boxing/core/schemas/public';
import { weekdayName } from '@boxing/core/wording/dates';
import { capitalized } from '@boxing/core/wording/phrases';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chips, DayTile, Strip } from '../kit';

interface PickerProps<T> {
  value: T;
  onChange: (value: T) => void;
}

export function ringsOf({ rings }: Tournament): number[] {
  return Array.from({ length: rings }, (_, index) => index + 1);
}

export function DayPicker(props: PickerProps<string> & { days: string[]; today: string }): ReactNode {
  const { days, today, value, onChange } = props;
  const { t } = useTranslation();
  return (
    <Strip label={t('tournament.days')} chosen={days.indexOf(value)}>
      {days.map((day) => {
        const [top, date] = [
          day === today ? capitalized(t('boxing.today')) : weekdayName(t, day),
          Number(day.slice(8)),
        ];
        return (
          <DayTile
            key={day}
            top={top}
            day={date}
            label={`${top} ${date}`}
            selected={day === value}
            onPress={() => onChange(day)}
          />
        );
      })}
    </Strip>
  );
}

/** `null` is all rings. */
export function RingPicker(props: PickerProps<number | null> & { tournament: Tournament }): ReactNode {
  const { tournament, ...choice } = props;
  const { t } = useTranslation();
  const options = [
    { value: null, title: t('tournament.allRings') },
    ...ringsOf(tournament).map((ring) => ({ value: ring, title: capitalized(t('boxing.ring', { ring })) })),
  ];
  return <Chips {...choice} label={t('tournament.rings')} options={options} />;
}
