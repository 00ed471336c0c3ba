import { claimSchema } from '@boxing/core/schemas/club';
import type { BoxerRow } from '@boxing/core/schemas/public';
import { fullName } from '@boxing/core/wording/boxing';
import { dotted } from '@boxing/core/wording/phrases';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { openTab } from '../../app/routes';
import { useRoleChoice } from '../../hooks/useRoleChoice';
import { failureText } from '../../services/failureText';
import { BirthDateField } from '../coach/FormFields';
import { Button, FieldError, PageScreen } from '../kit';
import { StepCard } from '../sign-in/StepCard';

export function ClaimStep({ boxer, onBack }: { boxer: BoxerRow; onBack: () => void }): ReactNode {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(claimSchema),
    defaultValues: { role: 'boxer' as const, boxerId: boxer.id, birthDate: '' },
  });
  const { run, pending, error } = useRoleChoice(() => true);
  const submit = form.handleSubmit(async (claim) => {
    // Each try is one of five, so a second press of Enter must not spend another.
    if (!pending && (await run(claim))) openTab('Tournaments');
  });

  return (
    <PageScreen title={t('coach.claim.title')} onBack={onBack}>
      <FormProvider {...form}>
        <StepCard title={fullName(boxer)} text={dotted(boxer.club.name, boxer.club.city)}>
          <BirthDateField
            autoFocus
            hint={t('coach.claim.birthDateHint')}
            onSubmitEditing={() => void submit()}
          />
          <FieldError text={error ? failureText(t, error) : undefined} />
          <Button writes busy={pending} title={t('coach.claim.confirm')} onPress={() => void submit()} />
        </StepCard>
      </FormProvider>
    </PageScreen>
  );
}
