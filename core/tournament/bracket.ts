import { isOver } from './bouts';
import type { BoutRecord, CategoryState } from './records';

/** A boxer's id; `null` for nobody; `undefined` while an earlier bout has yet to decide. */
export type Line = string | null | undefined;

export interface Slot {
  round: number;
  position: number;
  red: Line;
  blue: Line;
  /** `pending` will be a bout unless a cancellation turns it into a `bye`, which also covers an empty slot. */
  kind: 'bout' | 'pending' | 'bye';
  /** The stored bout, if it is still this pair's. */
  bout: BoutRecord | undefined;
  advances: Line;
}

export interface ResolvedBracket {
  rounds: Slot[][];
  publicRounds: number;
  entrants: number;
  /** The slot that decides first place: the last one, unless a whole half of the draw is empty. */
  final: Slot | undefined;
}

function resolveSlot(
  round: number,
  position: number,
  upper: Line,
  lower: Line,
  stored: BoutRecord | undefined,
): Slot {
  const [red, blue] = stored?.swapped ? [lower, upper] : [upper, lower];
  const slot = { round, position, red, blue, bout: undefined };
  if (red === null || blue === null) return { ...slot, kind: 'bye', advances: red === null ? blue : red };
  if (red === undefined || blue === undefined) return { ...slot, kind: 'pending', advances: undefined };
  const bout = stored?.redBoxerId === red && stored.blueBoxerId === blue ? stored : undefined;
  return { ...slot, kind: 'bout', bout, advances: bout && isOver(bout) ? bout.winnerId : undefined };
}

export function slotKey({ round, position }: { round: number; position: number }): string {
  return `${round}/${position}`;
}

/** Whether the draw itself, before any cancellation, sends a boxer to each corner of this slot. */
export function drawHasPairAt(draw: readonly (string | null)[], round: number, position: number): boolean {
  const half = 2 ** (round - 1);
  const filled = (start: number): boolean => draw.slice(start, start + half).some((line) => line !== null);
  return filled(2 * position * half) && filled((2 * position + 1) * half);
}

function resolve({ category, bouts }: CategoryState): ResolvedBracket {
  const stored = new Map(bouts.map((bout) => [slotKey(bout), bout]));
  const rounds: Slot[][] = [];
  let lines: Line[] = category.draw;
  while (lines.length > 1) {
    const [round, from] = [rounds.length + 1, lines];
    const slots = Array.from({ length: from.length / 2 }, (_, position) =>
      resolveSlot(
        round,
        position,
        from[2 * position],
        from[2 * position + 1],
        stored.get(slotKey({ round, position })),
      ),
    );
    rounds.push(slots);
    lines = slots.map((slot) => slot.advances);
  }
  const openRound = rounds.findIndex((slots) => slots.some((slot) => slot.advances === undefined)) + 1;
  return {
    rounds,
    publicRounds: category.published ? openRound || rounds.length : 0,
    entrants: category.draw.filter((line) => line !== null).length,
    final: rounds
      .flat()
      .reverse()
      .find((slot) => drawHasPairAt(category.draw, slot.round, slot.position)),
  };
}

const resolved = new WeakMap<CategoryState, ResolvedBracket>();

/** Works every pair out from the draw and the results. The winner of position p goes to ⌊p / 2⌋; an even p is red unless swapped. */
export function resolveBracket(state: CategoryState): ResolvedBracket {
  if (!resolved.has(state)) resolved.set(state, resolve(state));
  return resolved.get(state)!;
}

export function slotOf(bracket: ResolvedBracket, at: { round: number; position: number }): Slot | undefined {
  return bracket.rounds[at.round - 1]?.[at.position];
}

export function stageOf(bracket: ResolvedBracket, round: number): number {
  return Math.max(0, (bracket.final?.round ?? 0) - round);
}

/** The public slots that the boxer on this line of the draw has stood in, first round first. */
export function pathOf(bracket: ResolvedBracket, boxerId: string, line: number): Slot[] {
  return bracket.rounds
    .slice(0, bracket.publicRounds)
    .map((slots, index) => slots[line >> (index + 1)]!)
    .filter((slot) => slot.red === boxerId || slot.blue === boxerId);
}
