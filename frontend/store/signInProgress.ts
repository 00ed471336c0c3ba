import { createStored } from './stored';

/** Stored, since a phone may kill the app while its owner is in the messenger. Times are on the phone's clock. */
interface SignInProgress {
  phone: string;
  /** Set once a code has been sent to `phone`. */
  code: { resendAt: number; validUntil: number } | null;
  lockedUntil: number;
  /** The screen's parameters, for as long as it is open. */
  openWith: { reason?: 'follow' } | null;
}

export const useSignInProgress = createStored<SignInProgress>('sign-in', {
  phone: '',
  code: null,
  lockedUntil: 0,
  openWith: null,
});
