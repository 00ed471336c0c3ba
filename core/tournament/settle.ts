import { Refusal } from '../refusal';
import { hasBegun } from './bouts';
import { resolveBracket, slotKey, slotOf } from './bracket';
import {
  sameValue,
  updated,
  type BoutRecord,
  type CategoryState,
  type Placement,
  type TournamentState,
  type WriteMoment,
} from './records';

const UNBOXED = {
  status: 'scheduled',
  winnerId: null,
  resultType: null,
  calledAt: null,
  calledIn: null,
  finishedAt: null,
  finishedIn: null,
  movedFrom: null,
} as const;

export const UNPLACED = { number: null, day: null, ring: null, plannedTime: null } as const;

export function blankBout(
  categoryId: string,
  round: number,
  position: number,
  moment: WriteMoment,
): BoutRecord {
  const slotId = moment.slotId(categoryId, round, position);
  const pair = { redBoxerId: null, blueBoxerId: null, swapped: false, public: false };
  return { slotId, id: slotId, categoryId, round, position, ...UNPLACED, ...UNBOXED, ...pair, version: 0 };
}

export function reopenFirst(bout: BoutRecord): Refusal {
  const name = bout.number === null ? bout.id : `${bout.id} (number ${bout.number})`;
  return new Refusal(
    'reopen_first',
    `Bout ${name} is ${bout.status}, and this would hide it or change its pair. Set it back to "scheduled" first.`,
    { boutId: bout.id, boutNumber: bout.number },
  );
}

function placementOf({ day, ring, plannedTime }: Placement): Placement {
  return { day, ring, plannedTime };
}

/** Where the public saw the bout before this write, if the write takes that away rather than filling a blank. */
function movedFrom(before: BoutRecord, after: BoutRecord): Placement | null {
  if (!before.public || before.redBoxerId !== after.redBoxerId || before.blueBoxerId !== after.blueBoxerId)
    return null;
  const moved = (['day', 'ring', 'plannedTime'] as const).some(
    (key) => before[key] !== null && before[key] !== after[key],
  );
  return moved ? placementOf(before) : before.movedFrom;
}

function settleCategory(
  draft: CategoryState,
  before: CategoryState | undefined,
  moment: WriteMoment,
): CategoryState {
  const bracket = resolveBracket(draft);
  const taken = new Set(draft.bouts.map(slotKey));
  const unlisted = bracket.rounds
    .flat()
    .filter((slot) => slot.kind === 'bout' && !taken.has(slotKey(slot)))
    .map((slot) => blankBout(draft.category.id, slot.round, slot.position, moment));
  const earlier = new Map(before?.bouts.map((bout) => [bout.slotId, bout]));

  // Last round first, because that is the order in which the secretary has to reopen bouts.
  const bouts = [...draft.bouts, ...unlisted]
    .sort((a, b) => b.round - a.round || a.position - b.position)
    .map((bout) => {
      const slot = slotOf(bracket, bout);
      const pair = { redBoxerId: slot?.red ?? null, blueBoxerId: slot?.blue ?? null };
      const isPublic = slot?.kind === 'bout' && bout.round <= bracket.publicRounds;
      const samePair = updated(bout, pair) === bout;
      if (hasBegun(bout) && !(samePair && isPublic)) throw reopenFirst(bout);

      const settled: BoutRecord = { ...bout, ...(samePair ? {} : UNBOXED), ...pair, public: isPublic };
      const stored = earlier.get(bout.slotId);
      if (stored && updated(stored, settled) === stored) return stored;
      return { ...settled, movedFrom: stored ? movedFrom(stored, settled) : null, version: moment.revision };
    });

  const unchanged =
    before &&
    sameValue(before.category, draft.category) &&
    bouts.every((bout) => earlier.get(bout.slotId) === bout);
  return unchanged ? before : { category: draft.category, bouts };
}

/**
 * The last step of every write. It brings the stored pairs in line with the draw and the results, and
 * refuses the write if that would hide a bout that has begun or change its pair.
 */
export function settle(
  draft: TournamentState,
  before: TournamentState | undefined,
  moment: WriteMoment,
): TournamentState {
  const categories = new Map(draft.categories);
  for (const [id, category] of draft.categories) {
    const stored = before?.categories.get(id);
    if (category !== stored) categories.set(id, settleCategory(category, stored, moment));
  }
  return { ...draft, categories };
}
