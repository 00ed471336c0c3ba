import type { BoxerRow } from '@boxing/core/schemas/public';
import { HOUR } from '@boxing/core/time';
import { fullName } from '@boxing/core/wording/boxing';
import { useEffect } from 'react';
import { navigationRef, openTab } from '../app/routes';
import { setFollowed } from '../services/follows';
import { texts } from '../services/texts';
import { useAccount, useSignedIn } from '../store/account';
import { useOffline } from '../store/connection';
import { createStored } from '../store/stored';
import { showToast } from '../store/toast';

/** A phone may close the app while its user fetches the code from the messenger, so the tap is stored. */
const useAwaited = createStored<{ boxer: BoxerRow | null; until: number }>('awaited-follow', {
  boxer: null,
  until: 0,
});

export function keepFollowForSignIn(boxer: BoxerRow): void {
  useAwaited.setState({ boxer, until: Date.now() + HOUR });
}

function awaitedBoxer(): BoxerRow | null {
  const { boxer, until } = useAwaited.getState();
  return Date.now() < until ? boxer : null;
}

function isSigningIn(): boolean {
  return navigationRef.getRootState()?.routes.some(({ name }) => name === 'SignIn') ?? false;
}

/** Forgets the tap of a guest who backs out of sign-in. */
function watchSignIn(): () => void {
  let wasSigningIn = isSigningIn();
  return navigationRef.addListener('state', () => {
    const backedOut = wasSigningIn && !isSigningIn() && useAccount.getState().token === null;
    if (backedOut) useAwaited.setState({ boxer: null });
    wasSigningIn = isSigningIn();
  });
}

/** Carries out a guest's Follow once the guest has signed in. */
export function useAwaitedFollow(): void {
  useEffect(() => watchSignIn(), []);

  const signedIn = useSignedIn();
  const offline = useOffline();
  useEffect(() => {
    const boxer = awaitedBoxer();
    if (!boxer || !signedIn || offline) return;
    useAwaited.setState({ boxer: null });
    setFollowed(boxer, true);
    showToast({
      text: texts.t('following.added', { name: fullName(boxer) }),
      action: { title: texts.t('following.open'), onPress: () => openTab('Following') },
    });
  }, [signedIn, offline]);
}
