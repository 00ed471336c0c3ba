import type { RosterBoxer } from '@boxing/core/schemas/club';
import { typedFromDay } from '@boxing/core/typed-day';
import { SEXES } from '@boxing/core/vocabulary';
import { capitalized } from '@boxing/core/wording/phrases';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DetailRow, IconLine } from '../kit';
import { BirthDateField, FormChoice, FormText } from './FormFields';

/** Name, birth date and sex: fields until the boxer is public, and then only facts. */
export function IdentityFields({ boxer }: { boxer: RosterBoxer | undefined }): ReactNode {
  const { t } = useTranslation();
  if (boxer?.public)
    return (
      <>
        <View>
          <DetailRow label={t('coach.roster.birthDate')} value={typedFromDay(boxer.birthDate)} />
          <DetailRow label={t('coach.roster.sex')} value={t(`boxing.sex.${boxer.sex}`)} />
        </View>
        <IconLine icon="lock">{t('errors.code.identity_locked')}</IconLine>
      </>
    );
  return (
    <>
      <FormText name="surname" label={t('coach.roster.surname')} autoCapitalize="words" />
      <FormText name="name" label={t('coach.roster.name')} autoCapitalize="words" />
      <BirthDateField />
      <FormChoice
        name="sex"
        label={t('coach.roster.sex')}
        options={SEXES.map((value) => ({ value, title: capitalized(t(`boxing.sex.${value}`)) }))}
      />
    </>
  );
}
