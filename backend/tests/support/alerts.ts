import { at, lines, tournamentOf } from '@boxing/core/tests/support/tournaments';
import type { Client, Site } from './site';

/** The only bout of `onePair`: Қасымов Әли (b1) against Ким Артём (b2). */
export const BOUT = 't-k1-r1p0';

export function onePair(placement: object = {}) {
  const document = tournamentOf('t', [lines('b', 2)]);
  Object.assign(document.bouts[0]!, { ring: 2, number: 47, plannedTime: '10:40' }, placement);
  return document;
}

export async function follower(site: Site, boxerIds: string[], preferences?: object) {
  const user = await site.signIn();
  if (preferences) await user.ok.patch('/me', preferences);
  for (const boxerId of boxerIds) await user.ok.post('/follows', { boxerId });
  return user;
}

/** The user's alerts, oldest first. */
export async function alertsOf(user: Client, type?: string) {
  const { notifications } = await user.ok.get('/notifications');
  return notifications.reverse().filter((alert: { type: string }) => !type || alert.type === type);
}

export async function textsOf(user: Client, type?: string): Promise<string[]> {
  return (await alertsOf(user, type)).map(({ text }: { text: string }) => text);
}

export async function typesOf(user: Client): Promise<string[]> {
  return (await alertsOf(user)).map(({ type }: { type: string }) => type);
}

/** Stops the clock at each of these hall times of the first day in turn. */
export async function pass(site: Site, ...times: string[]) {
  for (const time of times) await site.setClock(at(time));
}
