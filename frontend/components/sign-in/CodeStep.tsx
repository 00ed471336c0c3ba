import { Refusal } from '@boxing/core/refusal';
import { verifySchema } from '@boxing/core/schemas/account';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { useSecondsUntil } from '../../hooks/useServerNow';
import { useSendCode, useVerifyCode } from '../../hooks/useSignIn';
import { useSignInProgress } from '../../store/signInProgress';
import { showToast } from '../../store/toast';
import { PretendMessage } from '../demo/PretendMessage';
import { Button, TextField } from '../kit';
import { useLook } from '../theme';
import { StepCard } from './StepCard';
import { minutesAndSeconds, spacedPhone } from './wording';

const codeSchema = verifySchema.shape.code;

function Resend({ phone, resendAt }: { phone: string; resendAt: number }): ReactNode {
  const { t } = useTranslation();
  const wait = useSecondsUntil(resendAt);
  const send = useSendCode();
  return (
    <Button
      small
      writes
      variant="plain"
      title={wait ? t('account.resendIn', { time: minutesAndSeconds(wait) }) : t('account.resend')}
      disabled={wait > 0}
      busy={send.pending}
      onPress={() => void send.run(phone).then((sent) => sent && showToast({ text: t('account.resent') }))}
    />
  );
}

export function CodeStep({ phone, resendAt }: { phone: string; resendAt: number }): ReactNode {
  const { t } = useTranslation();
  const { tw } = useLook();
  const [typed, setTyped] = useState('');
  const [incomplete, setIncomplete] = useState(false);
  const verify = useVerifyCode(phone);
  const left = verify.error instanceof Refusal ? verify.error.body.attemptsLeft : undefined;
  const wrong =
    left === undefined ? undefined : `${t('errors.code.wrong_code')} ${t('account.attemptsLeft', { left })}`;

  function submit(text: string): void {
    const { data } = codeSchema.safeParse(text);
    setIncomplete(!data);
    if (data && !verify.pending) void verify.run(data);
  }

  /** The last digit sends the code. */
  function type(text: string): void {
    setTyped(text);
    setIncomplete(false);
    if (codeSchema.safeParse(text).success) submit(text);
  }

  return (
    <>
      <PretendMessage phone={phone} onUse={type} />
      <StepCard title={t('account.enterCode')} text={t('account.codeSentTo', { phone: spacedPhone(phone) })}>
        <TextField
          autoFocus
          selectTextOnFocus
          label={t('account.code')}
          hint={t('account.codeHint')}
          error={incomplete ? t('errors.field.code') : wrong}
          placeholder="••••••"
          inputMode="numeric"
          autoComplete={Platform.OS === 'android' ? 'sms-otp' : 'one-time-code'}
          value={typed}
          onChangeText={type}
          onSubmitEditing={() => submit(typed)}
          style={[tw`text-center`, { fontSize: 24, letterSpacing: 8 }]}
        />
        <Button writes title={t('account.signIn')} busy={verify.pending} onPress={() => submit(typed)} />
        <View style={tw`-my-2`}>
          <Resend phone={phone} resendAt={resendAt} />
          <Button
            small
            variant="plain"
            title={t('account.changePhone')}
            onPress={() => useSignInProgress.setState({ code: null })}
          />
        </View>
      </StepCard>
    </>
  );
}
