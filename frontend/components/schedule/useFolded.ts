import type { Bout } from '@boxing/core/schemas/public';
import { isOver } from '@boxing/core/tournament/bouts';
import { useState } from 'react';

/** The last results stay in view, and so does a run too short to be worth a button. */
const KEPT = 2;
const SHORTEST_FOLD = 3;

/** On each ring that is still boxing, the bouts that were over long before its next one. */
function longOverIds(bouts: Bout[]): Set<string> {
  const rings = new Set(bouts.map(({ ring }) => ring));
  const runs = [...rings].map((ring) => {
    const queue = bouts.filter((bout) => ring !== null && bout.ring === ring);
    return queue.slice(0, Math.max(0, queue.findIndex((bout) => !isOver(bout)) - KEPT));
  });
  return new Set(runs.filter((run) => run.length >= SHORTEST_FOLD).flatMap((run) => run.map(({ id }) => id)));
}

interface Folded {
  isFolded: (bout: Bout) => boolean;
  unfold: (bouts: Bout[]) => void;
}

/** Lets a day open at what is being boxed now. It is settled once a day is shown, so that no row slides away. */
export function useFolded(day: string | undefined, bouts: Bout[] | undefined): Folded {
  const [folded, setFolded] = useState({ day: undefined as typeof day, ids: new Set<string>() });
  if (bouts && folded.day !== day) setFolded({ day, ids: longOverIds(bouts) });
  return {
    isFolded: (bout) => isOver(bout) && folded.ids.has(bout.id),
    unfold: (shown) =>
      setFolded({ day, ids: new Set([...folded.ids].filter((id) => !shown.some((bout) => bout.id === id))) }),
  };
}
