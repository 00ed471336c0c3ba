import type { Me } from '@boxing/core/schemas/account';
import { useEffect } from 'react';
import { navigationRef } from '../app/routes';
import { forgetAccount, setMe } from '../services/account';
import { http } from '../services/http';
import { keys } from '../services/keys';
import { queryClient } from '../services/queryClient';
import { texts } from '../services/texts';
import { useAccount } from '../store/account';
import { useOffline } from '../store/connection';
import { usePreferences } from '../store/preferences';
import { useSignInProgress } from '../store/signInProgress';
import { showToast } from '../store/toast';
import { useMe } from './useMe';

/** A 401 sends the user to Sign-in. */
function useRefusedToken(): void {
  const refused = useAccount(({ token, refusedToken }) => token !== null && token === refusedToken);
  useEffect(() => {
    if (!refused) return;
    void forgetAccount();
    showToast({ text: texts.t('errors.code.unauthorized'), tone: 'amber' });
    navigationRef.navigate('SignIn');
  }, [refused]);
}

/** A choice made on this device goes to the account as soon as it can. Otherwise the account's choice holds. */
function usePreferenceSync(): void {
  const me = useMe();
  const offline = useOffline();
  const unsent = usePreferences((preferences) => preferences.unsent);
  useEffect(() => {
    if (!me || offline) return;
    if (!unsent) {
      // From the cache itself: `me` catches up with a save one render later.
      const { lang, theme } = queryClient.getQueryData<Me>(keys.me) ?? me;
      usePreferences.setState({ lang, theme });
      return;
    }
    const superseded = new AbortController();
    http.patch<Me>('/me', unsent, { signal: superseded.signal }).then(
      (saved) => {
        if (superseded.signal.aborted) return;
        setMe(saved);
        usePreferences.setState({ unsent: null });
      },
      // It stays unsent, and goes again with the next change or connection.
      () => undefined,
    );
    return () => superseded.abort();
  }, [me, offline, unsent]);
}

/** Reopens Sign-in if the app was killed there while a code was on its way. */
function useSignInResumption(): void {
  useEffect(() => {
    const { openWith, code } = useSignInProgress.getState();
    if (openWith && code && code.validUntil > Date.now()) navigationRef.navigate('SignIn', openWith);
  }, []);
}

export function useAccountWatch(): void {
  useSignInResumption();
  useRefusedToken();
  usePreferenceSync();
}
