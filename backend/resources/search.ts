import type { LineUp } from '@boxing/core/schemas/search';
import type { TournamentView } from '@boxing/core/tournament/view';
import type { Catalog } from '../catalog/catalog';

export function lineUpOf(catalog: Catalog, view: TournamentView, now: number): LineUp {
  const members = [...view.participants()].map(([id, { categoryId }]) => ({
    ...catalog.publicBoxer(id)!,
    categoryId,
  }));
  const clubs = [...new Set(members.map(({ clubId }) => clubId))].map((id) => catalog.clubs.get(id)!);
  const categories = view.categories();
  const [clubAt, categoryAt] = [placesIn(clubs), placesIn(categories)];
  return {
    tournament: view.header(now),
    clubs,
    categories,
    boxers: members.map(({ id, surname, name, birthDate, sex, clubId, categoryId }) => [
      id,
      surname,
      name,
      parseInt(birthDate),
      sex,
      clubAt.get(clubId)!,
      categoryAt.get(categoryId) ?? -1,
    ]),
  };
}

function placesIn(list: { id: string }[]): Map<string | null, number> {
  return new Map(list.map(({ id }, place) => [id, place]));
}
