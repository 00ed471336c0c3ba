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

function openPages(): string[] {
  return navigationRef.getRootState()?.routes.map(({ name }) => name) ?? [];
}

function isSigningIn(): boolean {
  return openPages().includes('SignIn');
}

/** Returns to a sign-in that a restart cut short, and forgets the tap of a guest who backs out of it. */
function watchSignIn(): () => void {
  let wasSigningIn = isSigningIn();
  const stop = navigationRef.addListener('state', () => {
    const backedOut = wasSigningIn && !isSigningIn() && useAccount.getState().token === null;
    if (backedOut) useAwaited.setState({ boxer: null });
    wasSigningIn = isSigningIn();
  });
  const openedByLink = openPages().length > 1;
  if (awaitedBoxer() && !openedByLink && useAccount.getState().token === null)
    navigationRef.navigate('SignIn', { reason: 'follow' });
  return stop;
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
