import type { RosterBoxer } from '@boxing/core/schemas/club';
import { LEVELS } from '@boxing/core/vocabulary';
import { fullName } from '@boxing/core/wording/boxing';
import { capitalized, dotted } from '@boxing/core/wording/phrases';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FieldError } from '../kit';
import { useLook } from '../theme';
import { ChoiceRow } from './ChoiceRow';
import { FormChoice, FormText } from './FormFields';

interface EntryAthleteProps {
  boxer: RosterBoxer;
  /** The athlete's place in the form's list, or -1 while not chosen. */
  index: number;
  entered: boolean;
  onToggle: () => void;
}

/** A roster boxer in the entry form. Ticking one opens the weight and the level. */
export function EntryAthlete({ boxer, index, entered, onToggle }: EntryAthleteProps): ReactNode {
  const { t } = useTranslation();
  const { tw } = useLook();
  const chosen = index >= 0;
  return (
    <View role="group" aria-label={fullName(boxer)}>
      <ChoiceRow
        role="checkbox"
        title={fullName(boxer)}
        subtitle={dotted(
          t('boxing.birthYear', { year: parseInt(boxer.birthDate) }),
          entered && !chosen && t('coach.entries.alreadyEntered'),
        )}
        checked={chosen}
        disabled={entered && !chosen}
        onPress={onToggle}
      />
      {chosen && (
        <View key={index} style={tw`gap-3 pb-4`}>
          <FieldError text={entered ? t('errors.code.already_entered') : undefined} />
          <FormText
            name={`athletes.${index}.declaredWeightKg`}
            label={t('coach.entries.weight')}
            keyboardType="decimal-pad"
          />
          <FormChoice
            name={`athletes.${index}.level`}
            label={t('coach.entries.level')}
            options={LEVELS.map((value) => ({ value, title: capitalized(t(`boxing.level.${value}`)) }))}
          />
        </View>
      )}
    </View>
  );
}
