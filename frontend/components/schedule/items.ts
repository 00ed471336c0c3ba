import type { Bout, RingQueue } from '@boxing/core/schemas/public';

export interface Note {
  id: string;
  note: 'breakUntil' | 'opensAt' | 'hidden';
  at: string;
}

/** A ring's bouts with its break and its sessions' openings in their places, and a word on the pairs that are hidden. */
export function withNotes(bouts: Bout[], queue: RingQueue | undefined): (Bout | Note)[] {
  if (!queue) return bouts;
  const { ring, waiting, sessions, breakUntil } = queue;
  const noted = (note: Note['note'], at: string | null | undefined, beforeId = ''): Note[] =>
    at ? [{ id: `${ring}/${note}/${beforeId}`, note, at }] : [];
  const nextId = waiting.find((id) => id !== null);
  return [
    ...bouts.flatMap((bout) => [
      ...noted('breakUntil', bout.id === nextId ? breakUntil : null),
      ...noted('opensAt', sessions.find(({ from }) => waiting[from] === bout.id)?.opensAt, bout.id),
      bout,
    ]),
    ...noted('hidden', waiting.includes(null) ? queue.day : null),
  ];
}
