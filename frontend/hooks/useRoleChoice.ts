import type { Me } from '@boxing/core/schemas/account';
import type { RoleChoice } from '@boxing/core/schemas/club';
import { setMe } from '../services/account';
import { http } from '../services/http';
import { keys } from '../services/keys';
import { queryClient } from '../services/queryClient';
import { CLUB_KEY } from './club';
import { useWrite, type Write } from './useWrite';

export function useRoleChoice(onError?: (error: Error) => boolean): Write<RoleChoice> {
  return useWrite((choice: RoleChoice) => http.put<Me>('/me/role', choice), {
    onError,
    async onSuccess(me) {
      await queryClient.cancelQueries({ queryKey: keys.me });
      // The former club's roster holds birth dates, and must not stay on this phone.
      queryClient.removeQueries({ queryKey: CLUB_KEY });
      setMe(me);
      void queryClient.invalidateQueries({ queryKey: keys.follows });
    },
  });
}
