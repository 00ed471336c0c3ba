import type { Bout } from '../schemas/public';
import { dayOf } from '../time';
import { compareKnown } from './bouts';
import type { Run } from './run';

/** A boxer's finished bouts in all tournaments: by day, then by when each finished. */
export function boutsNewestFirst(runs: Run[]): Bout[] {
  const finished = runs.flatMap(({ view, path }) =>
    path.flatMap(({ bout: record }) => {
      if (record?.status !== 'finished') return [];
      const bout = view.present(record);
      return [
        { bout, day: bout.day ?? dayOf(bout.finishedAt!), at: record.finishedAt!, write: record.finishedIn! },
      ];
    }),
  );
  return finished
    .sort((a, b) => compareKnown(b.day, a.day) || b.at - a.at || b.write - a.write)
    .map(({ bout }) => bout);
}

export function recordOf(
  boxerId: string,
  newestFirst: Bout[],
): { winStreak: number; wins: number; losses: number } {
  const won = newestFirst.map((bout) => bout.winnerId === boxerId);
  const wins = won.filter(Boolean).length;
  return { winStreak: won.includes(false) ? won.indexOf(false) : wins, wins, losses: won.length - wins };
}
