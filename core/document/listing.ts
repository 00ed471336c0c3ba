import { invalidFields } from '../refusal';
import type { ListedBout } from '../schemas/organizer';
import { hasBegun } from '../tournament/bouts';
import { slotKey } from '../tournament/bracket';
import { unlisted } from '../tournament/edits';
import type { BoutRecord, TournamentState, WriteMoment } from '../tournament/records';
import { blankBout, reopenFirst } from '../tournament/settle';
import { at, type Change } from './merge';

export function changesSlot({ before, after }: Change<ListedBout>): boolean {
  return before?.categoryId !== after.categoryId || slotKey(before) !== slotKey(after);
}

/**
 * Gives slots of the bracket the organizer's ids and places in the schedule. Status and result belong to
 * the slot, so a pair that was scored before it was listed keeps them.
 */
export function listBouts(
  state: TournamentState,
  changes: Change<ListedBout>[],
  moment: WriteMoment,
): TournamentState {
  const touched = new Map<string, Map<string, BoutRecord>>();
  const slotsOf = (categoryId: string): Map<string, BoutRecord> => {
    if (!touched.has(categoryId))
      touched.set(
        categoryId,
        new Map(state.categories.get(categoryId)!.bouts.map((bout) => [slotKey(bout), bout])),
      );
    return touched.get(categoryId)!;
  };

  for (const { path, before } of changes.filter(changesSlot)) {
    if (!before) continue;
    const left = slotsOf(before.categoryId).get(slotKey(before))!;
    if (hasBegun(left)) throw reopenFirst(left);
    if (left.id === left.slotId)
      throw invalidFields([
        [at(path, 'id'), 'An id that the server gave stays with its round and position.'],
      ]);
    slotsOf(before.categoryId).set(slotKey(before), unlisted(left));
  }
  for (const { path, after } of changes) {
    const { id, categoryId, round, position, number, day, ring, plannedTime } = after;
    const held = slotsOf(categoryId).get(slotKey(after)) ?? blankBout(categoryId, round, position, moment);
    if (held.id !== held.slotId && held.id !== id)
      throw invalidFields([
        [
          at(path, 'position'),
          `Bout ${held.id} already stands at round ${round}, position ${position} of ${categoryId}.`,
        ],
      ]);
    slotsOf(categoryId).set(slotKey(after), { ...held, id, number, day, ring, plannedTime });
  }

  const categories = new Map(state.categories);
  for (const [id, slots] of touched)
    categories.set(id, { category: categories.get(id)!.category, bouts: [...slots.values()] });
  return { ...state, categories };
}
