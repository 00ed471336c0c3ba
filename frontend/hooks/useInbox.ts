import type { Inbox } from '@boxing/core/schemas/account';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useSignedIn } from '../store/account';
import { queries } from './queries';

export function useInbox(): UseQueryResult<Inbox> {
  return useQuery({ ...queries.inbox, enabled: useSignedIn() });
}
