import type { Me, SignedIn } from '@boxing/core/schemas/account';
import { useAccount } from '../store/account';
import { useSignInProgress } from '../store/signInProgress';
import { http } from './http';
import { keys } from './keys';
import { saveCache } from './offlineCache';
import { queryClient } from './queryClient';
import { writeToken } from './tokenStorage';

const cleanUps = new Set<() => unknown>();

/** Registers what to forget when the account leaves this device: by signing out, deletion or a refused token. */
export function onSignOut(cleanUp: () => unknown): () => void {
  cleanUps.add(cleanUp);
  return () => void cleanUps.delete(cleanUp);
}

export function setMe(me: Me): void {
  queryClient.setQueryData(keys.me, me);
}

export async function openAccount({ token, me }: SignedIn): Promise<void> {
  await writeToken(token);
  setMe(me);
  useAccount.setState({ token });
  useSignInProgress.setState(useSignInProgress.getInitialState());
}

/** Leaves nothing of the account on this device. It needs no network. */
export async function forgetAccount(): Promise<void> {
  useAccount.setState({ token: null });
  // Resetting, unlike removing, also empties the screens that are mounted.
  for (const query of queryClient.getQueryCache().findAll({ queryKey: keys.mine() })) {
    query.reset();
  }
  await Promise.allSettled([
    writeToken(null),
    saveCache(),
    ...[...cleanUps].map(async (cleanUp) => cleanUp()),
  ]);
}

/** This device is signed out even if the backend cannot be told: nobody else holds the token. */
export async function signOut(): Promise<void> {
  const token = useAccount.getState().token ?? undefined;
  await Promise.allSettled([forgetAccount(), http.post('/auth/sign-out', undefined, { token })]);
}

export async function deleteAccount(): Promise<void> {
  await http.delete('/me');
  await forgetAccount();
}
