import { usesMessenger } from '@boxing/core/following/reminders';
import type { Me, Notice } from '@boxing/core/schemas/account';
import { MINUTE } from '@boxing/core/time';
import type { AlertKind } from '@boxing/core/vocabulary';
import { navigationRef } from '../../app/routes';
import { createStored } from '../../store/stored';
import { showToast } from '../../store/toast';
import { keys } from '../keys';
import { queryClient } from '../queryClient';
import { serverTime } from '../serverClock';
import { texts } from '../texts';
import { pushChannel } from './channel';
import { openAlert, targetOf } from './openAlert';
import { hasSoundedAsReminder } from './reminders';

/** An older alert was missed while the app slept. It waits in the inbox: "in 10 minutes" is no longer true. */
const NEWS_MS = 2 * MINUTE;
const REMEMBERED = 400;
/** Of alerts that come together, the first in this order has the banner and the sound. */
const PRESSING: AlertKind[] = ['ring', 'result', 'schedule', 'bracket'];

const useAnnounced = createStored<{ ids: string[] }>('announced-alerts', { ids: [] });

function takeNew(notices: Notice[]): Notice[] {
  const { ids } = useAnnounced.getState();
  const fresh = notices.filter(
    ({ id, read, sentAt }) => !read && serverTime() - Date.parse(sentAt) < NEWS_MS && !ids.includes(id),
  );
  if (fresh.length)
    useAnnounced.setState({ ids: [...fresh.map(({ id }) => id), ...ids].slice(0, REMEMBERED) });
  return fresh;
}

function showInApp(first: Notice, others: number): void {
  showToast({
    icon: 'notifications-active',
    text: others ? texts.t('push.andMore', { text: first.text, number: others }) : first.text,
    action: {
      title: texts.t('following.open'),
      onPress: () => (others ? navigationRef.navigate('Inbox') : openAlert(targetOf(first))),
    },
  });
}

/** Tells the user of each alert once, however often it comes, and with one sound for all that come together. */
export async function announce(notices: Notice[]): Promise<void> {
  const news: Notice[] = [];
  for (const notice of takeNew(notices)) if (!(await hasSoundedAsReminder(notice))) news.push(notice);
  const [first, ...others] = news.sort((a, b) => PRESSING.indexOf(a.type) - PRESSING.indexOf(b.type));
  if (!first) return;

  const show = (notice: Notice): Promise<boolean> =>
    pushChannel.show(
      { title: texts.t(`push.types.${notice.type}`), text: notice.text, target: targetOf(notice) },
      notice === first,
    );
  const me = queryClient.getQueryData<Me>(keys.me);
  // With the messenger on, the sound is the messenger's.
  if ((me && usesMessenger(me)) || !(await show(first))) showInApp(first, others.length);
  else for (const notice of others) await show(notice);
}
