import { create } from 'zustand';

interface Account {
  token: string | null;
  /** The token that the backend last answered with a 401. */
  refusedToken: string | null;
}

export const useAccount = create<Account>(() => ({ token: null, refusedToken: null }));

export function useSignedIn(): boolean {
  return useAccount((account) => account.token !== null);
}
