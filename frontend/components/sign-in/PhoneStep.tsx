import { phone as phoneSchema } from '@boxing/core/schemas/account';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSendCode } from '../../hooks/useSignIn';
import { fieldText } from '../../services/failureText';
import { refusalCode } from '../../services/http';
import { useSignInProgress } from '../../store/signInProgress';
import { DemoAccounts } from '../demo/DemoAccounts';
import { Banner, Button, TextField } from '../kit';
import { StepCard } from './StepCard';
import { spacedPhone } from './wording';

export function PhoneStep({ toFollow }: { toFollow: boolean }): ReactNode {
  const { t } = useTranslation();
  const lastPhone = useSignInProgress((progress) => progress.phone);
  const [typed, setTyped] = useState(spacedPhone(lastPhone));
  const [problem, setProblem] = useState<string>();
  const send = useSendCode();

  function submit(text: string): void {
    const { data, error } = phoneSchema.safeParse(text);
    setProblem(error?.issues[0]?.message);
    if (data && !send.pending) void send.run(data);
  }

  return (
    <>
      <StepCard title={t('account.byPhone')} text={t(toFollow ? 'account.whyFollow' : 'account.whySignIn')}>
        <TextField
          label={t('account.phone')}
          hint={t('account.phoneHint')}
          error={fieldText(t, problem)}
          icon="phone-iphone"
          placeholder="+7 700 000 00 00"
          inputMode="tel"
          autoComplete="tel"
          enterKeyHint="send"
          value={typed}
          onChangeText={(text) => {
            setTyped(text);
            setProblem(undefined);
          }}
          onSubmitEditing={() => submit(typed)}
        />
        {refusalCode(send.error) === 'sign_in_unavailable' && (
          <Banner
            icon="info"
            title={t('errors.code.sign_in_unavailable')}
            text={t('account.unavailableHint')}
          />
        )}
        <Button writes title={t('account.getCode')} busy={send.pending} onPress={() => submit(typed)} />
      </StepCard>
      <DemoAccounts
        onPick={(phone) => {
          setTyped(spacedPhone(phone));
          submit(phone);
        }}
      />
    </>
  );
}
