import { scheduleSchema, type Bout } from '@boxing/core/schemas/public';
import { differenceOf } from '@boxing/core/tournament/difference';
import type { TournamentView } from '@boxing/core/tournament/view';
import type { Catalog, TournamentChange } from '../catalog/catalog';
import { Encoded, keptReplies } from '../http/encoded';

interface Filter {
  day?: string;
  ring?: number;
}

function keyOf(tournamentId: string, { day, ring }: Filter): string {
  return `${tournamentId}/${day}/${ring}`;
}

/** Each schedule that lists a bout which the write changed, or listed it before. */
function touchedKeys({ id, before, after }: TournamentChange): string[] {
  const filtersOf = ({ day, ring }: Bout): Filter[] =>
    [day ?? undefined, undefined].flatMap((each) => [{ day: each, ring: ring ?? undefined }, { day: each }]);
  return differenceOf(before, after)
    .flatMap(({ bouts }) => bouts.flatMap((change) => [change.before, change.after]))
    .flatMap((bout) => (bout ? filtersOf(bout) : []))
    .map((filter) => keyOf(id, filter));
}

/** Gives a function that encodes a schedule. A result on one ring leaves the other rings' replies as they are. */
export function keptSchedules(catalog: Catalog): (view: TournamentView, filter: Filter) => Encoded {
  const kept = keptReplies();
  catalog.onChange(({ tournaments }) => {
    if (tournaments.some(({ boutsOnly }) => !boutsOnly)) kept.clear();
    else for (const key of tournaments.flatMap(touchedKeys)) kept.delete(key);
  });

  return (view, { day, ring }) => {
    const key = keyOf(view.id, { day, ring });
    const known = kept.get(key);
    if (known) return known;
    const bouts = view
      .schedule()
      .filter((bout) => (!day || bout.day === day) && (!ring || bout.ring === ring));
    const encoded = new Encoded(JSON.stringify(scheduleSchema.parse({ bouts })));
    kept.set(key, encoded);
    return encoded;
  };
}
