import { found } from '@boxing/core/refusal';
import type { SearchQuery } from '@boxing/core/schemas/search';
import { SearchIndex, type SearchPage } from '@boxing/core/search/searchIndex';
import { MINUTE } from '@boxing/core/time';
import { tournamentStatus } from '@boxing/core/tournament/status';
import type { Catalog } from '../catalog/catalog';

/** The search index over the catalog's public boxers, which follows every change of the catalog. */
export class BoxerSearch {
  private readonly index = new SearchIndex();
  /** The boxers of one or more tournaments, by their ids. The index keeps its work for as long as a set is kept here. */
  private readonly members = new Map<string, ReadonlySet<string>>();
  private running?: { stamp: string; members: ReadonlySet<string> };

  constructor(private readonly catalog: Catalog) {
    this.refresh(catalog.publicBoxerIds());
    catalog.onChange(({ boxerIds }) => {
      if (boxerIds.size > 0) this.refresh(boxerIds);
    });
  }

  find({ q, tournamentId, offset }: SearchQuery, now: number): SearchPage {
    return this.index.search(q, {
      running: this.runningAt(now),
      within: tournamentId === undefined ? undefined : this.membersOf([tournamentId]),
      offset,
    });
  }

  /** A status changes only with a write or with the hall's date, so it is worked out once a minute. */
  private runningAt(now: number): ReadonlySet<string> {
    const { revision, views } = this.catalog;
    const stamp = `${revision}/${Math.floor(now / MINUTE)}`;
    if (this.running?.stamp !== stamp) {
      const ongoing = [...views.values()].filter(
        (view) => tournamentStatus(view.state.tournament, now) === 'ongoing',
      );
      this.running = { stamp, members: this.membersOf(ongoing.map(({ id }) => id)) };
    }
    return this.running.members;
  }

  private refresh(boxerIds: Iterable<string>): void {
    for (const id of boxerIds) {
      const boxer = this.catalog.publicBoxer(id);
      if (boxer) this.index.add(boxer);
      else this.index.remove(id);
    }
    this.index.prepare();
    this.members.clear();
  }

  private membersOf(tournamentIds: string[]): ReadonlySet<string> {
    const views = tournamentIds.map((id) => found(this.catalog.views.get(id), 'tournament'));
    const key = tournamentIds.join();
    if (!this.members.has(key)) {
      this.members.set(key, new Set(views.flatMap((view) => [...view.participants().keys()])));
    }
    return this.members.get(key)!;
  }
}
