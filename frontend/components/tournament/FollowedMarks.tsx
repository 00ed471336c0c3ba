import { createContext, use, type ReactNode } from 'react';
import { useFollowedIds } from '../../hooks/follows';

// A string, so that rows redraw when a follow is added or removed and not whenever a followed boxer's standing moves.
const FollowedIds = createContext('');

export function FollowedMarks({ children }: { children: ReactNode }): ReactNode {
  return <FollowedIds value={[...useFollowedIds()].sort().join()}>{children}</FollowedIds>;
}

export function useIsMarked(boxerId: string): boolean {
  return use(FollowedIds).split(',').includes(boxerId);
}
