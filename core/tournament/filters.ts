import type { Category } from '../schemas/public';

/** From the broadest to the narrowest. Each offers only what exists under the ones before it. */
export const CATEGORY_FILTERS = ['ageGroup', 'sex', 'level', 'weightClass'] as const;

export type CategoryFilter = (typeof CATEGORY_FILTERS)[number];

/** The category that each of a filter's values leads to: the one that keeps the most of the narrower filters. */
export function filterChoices<T extends Category>(categories: T[], current: T, filter: CategoryFilter): T[] {
  const depth = CATEGORY_FILTERS.indexOf(filter);
  const within = categories.filter((category) =>
    CATEGORY_FILTERS.slice(0, depth).every((broader) => category[broader] === current[broader]),
  );
  // An organizer may split one weight into several groups, and each must stay within reach.
  if (filter === 'weightClass') return within;

  const likeness = (category: T): number =>
    CATEGORY_FILTERS.reduce((score, field) => 2 * score + Number(category[field] === current[field]), 0) +
    Number(category.id === current.id);
  const choices = new Map<string, T>();
  for (const category of within) {
    const best = choices.get(category[filter]);
    if (!best || likeness(category) > likeness(best)) choices.set(category[filter], category);
  }
  return [...choices.values()];
}
