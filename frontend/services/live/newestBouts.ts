import type { Bout } from '@boxing/core/schemas/public';
import { replaceEqualDeep } from '@tanstack/react-query';

/**
 * The newest version of each bout that the open stream has told of, so that a reply which was overtaken by an event
 * cannot undo it. It is forgotten with the stream: a backend restored from a backup starts from lower versions.
 */
const heard = new Map<string, Bout>();

/** Whether the bout is news. */
export function hearBout(bout: Bout): boolean {
  if ((heard.get(bout.id)?.version ?? -1) >= bout.version) return false;
  heard.set(bout.id, bout);
  return true;
}

export function heardBout(id: string): Bout | undefined {
  return heard.get(id);
}

export function forgetHeardBouts(): void {
  heard.clear();
}

export function withNewestBout(cached: unknown, reply: unknown): unknown {
  const bout = reply as Bout;
  const event = heard.get(bout.id);
  return replaceEqualDeep(cached, event && event.version > bout.version ? { ...bout, ...event } : bout);
}

/** Matches bouts by id, so that one that did not change keeps its identity even when the list shifts. */
export function withNewestBouts(cached: unknown, reply: unknown): unknown {
  const { bouts: cachedBouts = [], ...cachedRest } = (cached ?? {}) as { bouts?: Bout[] };
  const { bouts: replyBouts, ...replyRest } = reply as { bouts: Bout[] };
  const byId = new Map(cachedBouts.map((bout) => [bout.id, bout]));
  const bouts = replyBouts.map((bout) => withNewestBout(byId.get(bout.id), bout));
  const sameBouts =
    bouts.length === cachedBouts.length && bouts.every((bout, at) => bout === cachedBouts[at]);
  const rest = replaceEqualDeep(cachedRest, replyRest);
  if (cached && sameBouts && rest === cachedRest) return cached;
  return { ...rest, bouts: sameBouts ? cachedBouts : bouts };
}
