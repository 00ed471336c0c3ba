import { Refusal } from '@boxing/core/refusal';
import type { CodeSent, SignedIn } from '@boxing/core/schemas/account';
import { SIGN_IN_CODE } from '@boxing/core/vocabulary';
import { openAccount } from '../services/account';
import { http, refusalCode } from '../services/http';
import { useLanguage } from '../store/preferences';
import { useSignInProgress } from '../store/signInProgress';
import { useWrite, type Write } from './useWrite';

function after(seconds: number): number {
  return Date.now() + seconds * 1_000;
}

function awaitCode(phone: string, { resendInSeconds, validSeconds }: CodeSent): void {
  useSignInProgress.setState({
    phone,
    code: { resendAt: after(resendInSeconds), validUntil: after(validSeconds) },
    lockedUntil: 0,
  });
}

/** A lock and an early resend are steps of signing in, not errors. Gives whether it was one of them. */
function noteWait(error: Error, phone: string): boolean {
  if (!(error instanceof Refusal)) return false;
  const { code, retryAfterSeconds = 0 } = error.body;
  if (code === 'locked')
    useSignInProgress.setState({ phone, code: null, lockedUntil: after(retryAfterSeconds) });
  else if (code === 'resend_too_soon')
    awaitCode(phone, { resendInSeconds: retryAfterSeconds, validSeconds: SIGN_IN_CODE.validSeconds });
  else return false;
  return true;
}

export function useSendCode(): Write<string> {
  const lang = useLanguage();
  return useWrite((phone: string) => http.post<CodeSent>('/auth/code', { phone, lang }), {
    onSuccess: (sent, phone) => awaitCode(phone, sent),
    onError: (error, phone) => noteWait(error, phone) || refusalCode(error) === 'sign_in_unavailable',
  });
}

export function useVerifyCode(phone: string): Write<string> {
  const lang = useLanguage();
  return useWrite(
    async (code: string) => openAccount(await http.post<SignedIn>('/auth/verify', { phone, code, lang })),
    {
      onError: (error) => noteWait(error, phone) || refusalCode(error) === 'wrong_code',
    },
  );
}
