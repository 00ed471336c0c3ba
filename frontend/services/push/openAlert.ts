import type { Inbox, Notice } from '@boxing/core/schemas/account';
import { StackActions } from '@react-navigation/native';
import { navigationRef } from '../../app/routes';
import { useAccount } from '../../store/account';
import { http } from '../http';
import { keys } from '../keys';
import { queryClient } from '../queryClient';
import type { AlertTarget } from './PushChannel';

export function targetOf({ id, boutId, tournamentId, categoryId }: Notice): AlertTarget {
  return { noticeId: id, boutId, tournamentId, categoryId };
}

export async function storeInbox(inbox: Inbox): Promise<void> {
  await queryClient.cancelQueries({ queryKey: keys.inbox });
  if (useAccount.getState().token) queryClient.setQueryData(keys.inbox, inbox);
}

/** Marks these alerts as read, or all of them. */
export async function markRead(ids?: string[]): Promise<void> {
  await storeInbox(await http.post<Inbox>('/notifications/read', { ids }));
}

/** Opens the alert's own bout, else its bracket, else the inbox. */
export function openAlert({ noticeId, boutId, tournamentId, categoryId }: AlertTarget): void {
  // With no signal it only stays unread.
  if (noticeId && useAccount.getState().token) markRead([noticeId]).catch(() => undefined);
  const shown = navigationRef.getCurrentRoute();
  if (boutId) {
    const alreadyOpen = shown?.name === 'Bout' && (shown.params as { id: string }).id === boutId;
    if (!alreadyOpen) navigationRef.dispatch(StackActions.push('Bout', { id: boutId }));
  } else if (tournamentId && categoryId) {
    navigationRef.dispatch(
      StackActions.push('Tournament', { id: tournamentId, tab: 'brackets', categoryId }),
    );
  } else {
    navigationRef.navigate('Inbox');
  }
}
