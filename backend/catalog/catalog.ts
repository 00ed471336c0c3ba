import type { Corner } from '@boxing/core/schemas/public';
import type { BoxerRecord, ClubRecord, TournamentState } from '@boxing/core/tournament/records';
import { runOf, type Run } from '@boxing/core/tournament/run';
import { TournamentView } from '@boxing/core/tournament/view';
import { withProgress, type Delta, type StoredBoxer } from './load';

export interface TournamentChange {
  id: string;
  before: TournamentView | undefined;
  after: TournamentView | undefined;
  /** False when more than bouts changed: the header, a category, an entry, a name. */
  boutsOnly: boolean;
}

export interface CatalogChange {
  tournaments: TournamentChange[];
  /** Boxers whose details changed, or who joined or left a tournament's public list. */
  boxerIds: Set<string>;
}

export function cornerFrom({ id, surname, name }: BoxerRecord, club: ClubRecord): Corner {
  return { id, surname, name, club: { id: club.id, name: club.name, city: club.city } };
}

/** This process's copy of the clubs, boxers and tournaments, from which all public reads are answered. */
export class Catalog {
  revision = 0;
  readonly clubs = new Map<string, ClubRecord>();
  /** Private ones too, and deleted ones until a restart: reply only with what `publicBoxer` gives. */
  readonly boxers = new Map<string, StoredBoxer>();
  readonly views = new Map<string, TournamentView>();
  private readonly tournamentsOfBoxer = new Map<string, string[]>();
  private readonly tournamentOfCategory = new Map<string, string>();
  private readonly tournamentOfBout = new Map<string, string>();
  private readonly listeners: ((change: CatalogChange) => void)[] = [];

  readonly corner = (boxerId: string): Corner => {
    const boxer = this.boxers.get(boxerId)!;
    return cornerFrom(boxer, this.clubs.get(boxer.clubId)!);
  };

  readonly birthYear = (boxerId: string): number => parseInt(this.boxers.get(boxerId)!.birthDate);

  publicBoxer(id: string): StoredBoxer | undefined {
    return this.tournamentsOfBoxer.has(id) ? this.boxers.get(id) : undefined;
  }

  publicBoxerIds(): Iterable<string> {
    return this.tournamentsOfBoxer.keys();
  }

  /** The tournaments that make the boxer public. */
  viewsOfBoxer(boxerId: string): TournamentView[] {
    return (this.tournamentsOfBoxer.get(boxerId) ?? []).map((id) => this.views.get(id)!);
  }

  runsOf(boxerId: string): Run[] {
    return this.viewsOfBoxer(boxerId).map((view) => runOf(view, boxerId));
  }

  viewOfCategory(id: string): TournamentView | undefined {
    return this.views.get(this.tournamentOfCategory.get(id) ?? '');
  }

  /** Finds hidden bouts' tournaments too; the view's `bout` does not give them. */
  viewOfBout(id: string): TournamentView | undefined {
    return this.views.get(this.tournamentOfBout.get(id) ?? '');
  }

  onChange(listener: (change: CatalogChange) => void): void {
    this.listeners.push(listener);
  }

  apply(delta: Delta): void {
    if (delta.revision <= this.revision) return;
    this.revision = delta.revision;
    const change: CatalogChange = { tournaments: [], boxerIds: new Set(delta.boxers.map(({ id }) => id)) };
    const renamedIn = this.tournamentsNaming(delta);
    for (const club of delta.clubs) this.clubs.set(club.id, club);
    for (const boxer of delta.boxers) this.boxers.set(boxer.id, boxer);

    for (const id of new Set([...this.views.keys(), ...delta.tournamentIds])) {
      const before = this.views.get(id);
      const boutsOnly = delta.tournamentIds.has(id) && !delta.reloaded.has(id) && !renamedIn.has(id);
      if (boutsOnly && !delta.progress.has(id)) continue;
      const state = delta.tournamentIds.has(id)
        ? (delta.reloaded.get(id) ?? withProgress(before!.state, delta.progress.get(id)))
        : undefined;
      const after =
        state && new TournamentView(state, this.corner, this.birthYear, boutsOnly ? before : undefined);
      if (after) this.views.set(id, after);
      else this.views.delete(id);
      this.indexIds(id, before?.state, state);
      if (!boutsOnly) this.indexBoxers(id, before, after, change.boxerIds);
      change.tournaments.push({ id, before, after, boutsOnly });
    }
    for (const listener of this.listeners) listener(change);
  }

  private tournamentsNaming(delta: Delta): Set<string> {
    const clubIds = new Set(delta.clubs.map(({ id }) => id).filter((id) => this.clubs.has(id)));
    const members =
      clubIds.size > 0 ? [...this.boxers.values()].filter(({ clubId }) => clubIds.has(clubId)) : [];
    return new Set([...delta.boxers, ...members].flatMap(({ id }) => this.tournamentsOfBoxer.get(id) ?? []));
  }

  private indexIds(
    id: string,
    before: TournamentState | undefined,
    after: TournamentState | undefined,
  ): void {
    const release = (owners: Map<string, string>, key: string): boolean =>
      owners.get(key) === id && owners.delete(key);
    for (const [categoryId, category] of before?.categories ?? []) {
      if (after?.categories.get(categoryId) === category) continue;
      release(this.tournamentOfCategory, categoryId);
      for (const bout of category.bouts)
        for (const key of [bout.id, bout.slotId]) release(this.tournamentOfBout, key);
    }
    for (const [categoryId, category] of after?.categories ?? []) {
      if (before?.categories.get(categoryId) === category) continue;
      this.tournamentOfCategory.set(categoryId, id);
      for (const bout of category.bouts) this.tournamentOfBout.set(bout.id, id).set(bout.slotId, id);
    }
  }

  private indexBoxers(
    id: string,
    before: TournamentView | undefined,
    after: TournamentView | undefined,
    changed: Set<string>,
  ): void {
    const [was, is] = [before?.participants(), after?.participants()];
    for (const boxerId of new Set([...(was?.keys() ?? []), ...(is?.keys() ?? [])])) {
      if (was?.has(boxerId) && is?.has(boxerId)) continue;
      const ids = (this.tournamentsOfBoxer.get(boxerId) ?? []).filter((other) => other !== id);
      if (is?.has(boxerId)) ids.push(id);
      if (ids.length > 0) this.tournamentsOfBoxer.set(boxerId, ids);
      else this.tournamentsOfBoxer.delete(boxerId);
      changed.add(boxerId);
    }
  }
}
