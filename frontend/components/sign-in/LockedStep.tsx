import { SIGN_IN_CODE } from '@boxing/core/vocabulary';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignInProgress } from '../../store/signInProgress';
import { Button, CountdownRing } from '../kit';
import { StepCard } from './StepCard';
import { minutesAndSeconds, spacedPhone } from './wording';

export function LockedStep({ phone, secondsLeft }: { phone: string; secondsLeft: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <StepCard title={t('account.locked')} text={t('account.lockedHint', { phone: spacedPhone(phone) })}>
      <CountdownRing
        tone="amber"
        remaining={secondsLeft / SIGN_IN_CODE.lockSeconds}
        text={minutesAndSeconds(secondsLeft)}
        caption={t('account.untilUnlocked')}
      />
      <Button
        variant="secondary"
        title={t('account.changePhone')}
        onPress={() => useSignInProgress.setState({ lockedUntil: 0 })}
      />
    </StepCard>
  );
}
