import type { Me } from '@boxing/core/schemas/account';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStack } from '../../app/routes';
import { queries } from '../../hooks/queries';
import { Button, EmptyNote } from '../kit';
import { spacedPhone } from '../sign-in/wording';

const CHECK_MS = 5_000;

export function AwaitingApproval({ me }: { me: Me }): ReactNode {
  const { t } = useTranslation();
  const stack = useStack();
  useQuery({ ...queries.me, refetchInterval: CHECK_MS });
  return (
    <>
      <EmptyNote
        icon="hourglass-top"
        tone="amber"
        title={t('errors.awaitingApproval')}
        text={t('coach.club.waiting', { phone: spacedPhone(me.phone), club: me.club?.name })}
      />
      <Button variant="secondary" title={t('coach.club.other')} onPress={() => stack.replace('Role')} />
    </>
  );
}
