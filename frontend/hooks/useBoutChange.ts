import type { BoutPatch } from '@boxing/core/schemas/organizer';
import type { Bout } from '@boxing/core/schemas/public';
import { http } from '../services/http';
import { keys } from '../services/keys';
import { queryClient } from '../services/queryClient';
import { useWrite } from './useWrite';

/** Ring staff's write. It is pending until the board shows the change, with or without a stream. */
export function useBoutChange(
  { id, tournamentId }: Bout,
  onError?: () => boolean,
): ReturnType<typeof useWrite<BoutPatch>> {
  return useWrite((patch: BoutPatch) => http.patch(`/organizer/bouts/${id}`, patch), {
    onError,
    onSuccess: () =>
      Promise.all(
        [keys.schedule(tournamentId), keys.tournament(tournamentId)].map((queryKey) =>
          queryClient.invalidateQueries({ queryKey }),
        ),
      ),
  });
}
