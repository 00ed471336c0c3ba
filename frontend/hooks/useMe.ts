import type { Me, PreferencesPatch } from '@boxing/core/schemas/account';
import { useQuery } from '@tanstack/react-query';
import { setMe } from '../services/account';
import { http } from '../services/http';
import { keys } from '../services/keys';
import { queryClient } from '../services/queryClient';
import { useSignedIn } from '../store/account';
import { queries } from './queries';
import { useWrite } from './useWrite';

/** The signed-in account, or `null` for a guest. */
export function useMe(): Me | null {
  const signedIn = useSignedIn();
  const { data } = useQuery({ ...queries.me, enabled: signedIn });
  return (signedIn && data) || null;
}

/** Shows a change of alert preferences at once, and takes it back with a message if it is not saved. */
export function useSavePreferences(): (patch: PreferencesPatch) => void {
  const { run } = useWrite((patch: PreferencesPatch) => http.patch<Me>('/me', patch), {
    queue: 'preferences',
    onSuccess(me) {
      if (queryClient.isMutating({ mutationKey: ['preferences'] }) === 1) setMe(me);
    },
    onError: () => void queryClient.invalidateQueries({ queryKey: keys.me }),
  });
  return (patch) => {
    void queryClient.cancelQueries({ queryKey: keys.me });
    const before = queryClient.getQueryData<Me>(keys.me);
    if (before) setMe({ ...before, ...patch });
    void run(patch).then((saved) => !saved && before && setMe(before));
  };
}
