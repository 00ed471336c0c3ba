import type { Advancing } from '@boxing/core/schemas/public';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { http } from '../services/http';
import { keys } from '../services/keys';

export function useAdvancing(tournamentId: string): UseQueryResult<Advancing> {
  return useQuery({
    queryKey: keys.advancing(tournamentId),
    queryFn: ({ signal }) =>
      http.get<Advancing>(`/tournaments/${encodeURIComponent(tournamentId)}/advancing`, { signal }),
  });
}
