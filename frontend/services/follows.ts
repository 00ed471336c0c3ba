import type { BoxerRow } from '@boxing/core/schemas/public';
import { fullName } from '@boxing/core/wording/boxing';
import { create } from 'zustand';
import { useAccount } from '../store/account';
import { showToast, useToast } from '../store/toast';
import { failureText } from './failureText';
import { http } from './http';
import { keys } from './keys';
import { caughtUp } from './live/standings';
import { queryClient } from './queryClient';
import { texts } from './texts';

interface Wish {
  boxer: BoxerRow;
  followed: boolean;
}

/** Taps that the backend has not confirmed yet, the latest for each boxer. Screens show them over its list. */
export const useWishes = create<{ wishes: Wish[]; sending: boolean }>(() => ({ wishes: [], sending: false }));

/** Makes a write that is answered with the account's follows, and shows that list. */
export async function changeFollows(write: () => Promise<unknown>): Promise<void> {
  const { token } = useAccount.getState();
  const list = await caughtUp(keys.follows, write());
  // A read that left before this write would bring the old list back.
  await queryClient.cancelQueries({ queryKey: keys.follows });
  if (token === useAccount.getState().token) queryClient.setQueryData(keys.follows, list);
}

function send({ boxer, followed }: Wish): Promise<void> {
  return changeFollows(() =>
    followed ? http.post('/follows', { boxerId: boxer.id }) : http.delete(`/follows/${boxer.id}`),
  );
}

/** One at a time, so that the backend ends where the last tap did. */
async function sendWishes(): Promise<void> {
  useWishes.setState({ sending: true });
  for (let wish; (wish = useWishes.getState().wishes[0]);) {
    const sent = wish;
    await send(sent).catch((error: unknown) => {
      showToast({ text: failureText(texts.t, error), tone: 'error' });
      // A write whose reply was lost may have been saved.
      void queryClient.invalidateQueries({ queryKey: keys.follows });
    });
    // The query tells its screens of new data in the next turn; until then the wish must stand in for it.
    await new Promise((resolve) => setTimeout(resolve));
    const signedIn = useAccount.getState().token !== null;
    useWishes.setState(({ wishes }) => ({ wishes: wishes.filter((other) => signedIn && other !== sent) }));
  }
  useWishes.setState({ sending: false });
}

/** Shows at once, and is taken back with a message if it is not saved. */
export function setFollowed(boxer: BoxerRow, followed: boolean): void {
  useWishes.setState(({ wishes }) => ({
    wishes: [...wishes.filter((wish) => wish.boxer.id !== boxer.id), { boxer, followed }],
  }));
  if (!useWishes.getState().sending) void sendWishes();
}

let removal: { boxers: BoxerRow[]; undo: () => void } | undefined;

/** A toast replaces the one before it, so its Undo also brings back those whom that one would have. */
export function unfollowWithUndo(boxer: BoxerRow): void {
  const stillOffered = removal && useToast.getState().toast?.action?.onPress === removal.undo;
  const boxers = [...(stillOffered ? removal!.boxers : []), boxer];
  removal = { boxers, undo: () => boxers.forEach((each) => setFollowed(each, true)) };
  setFollowed(boxer, false);
  showToast({
    icon: 'person-remove',
    text: texts.t('following.removed', { name: boxers.map(fullName).join(', ') }),
    action: { title: texts.t('common.undo'), onPress: removal.undo },
  });
}
