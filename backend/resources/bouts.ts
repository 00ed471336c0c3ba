import { found } from '@boxing/core/refusal';
import type { BoutDetail } from '@boxing/core/schemas/public';
import { opponentOf } from '@boxing/core/tournament/bouts';
import { boutsNewestFirst } from '@boxing/core/tournament/history';
import type { Catalog } from '../catalog/catalog';

export function boutDetail(catalog: Catalog, id: string, now: number): BoutDetail {
  const view = found(catalog.viewOfBout(id), 'bout');
  const bout = found(view.bout(id), 'bout');
  const history = boutsNewestFirst(catalog.runsOf(bout.redBoxerId));
  const meetings = history
    .slice(history.indexOf(bout) + 1)
    .filter((earlier) => opponentOf(earlier, bout.redBoxerId).id === bout.blueBoxerId)
    .map((earlier) => ({ tournament: catalog.views.get(earlier.tournamentId)!.header(now), bout: earlier }));
  return { ...view.awaited(bout, now), tournament: view.header(now), meetings };
}
