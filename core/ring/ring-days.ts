import { compareKnown } from '../tournament/bouts';
import {
  allBouts,
  withRing,
  type BoutRecord,
  type DayEdits,
  type TournamentState,
  type TurnEdit,
} from '../tournament/records';

export interface RingDay {
  day: string;
  ring: number;
  /** In no order, and with those that have become byes. */
  bouts: BoutRecord[];
}

const NO_EDITS: DayEdits = { order: [], turns: {}, vacated: [] };

export function ringDayKey({ day, ring }: Pick<BoutRecord, 'day' | 'ring'>): string {
  return `${day}/${ring}`;
}

/** By `ringDayKey`, sorted by day and ring. */
export function ringDaysOf(state: TournamentState): Map<string, RingDay> {
  const ringDays = new Map<string, RingDay>();
  for (const bout of allBouts(state)) {
    const [key, { day, ring }] = [ringDayKey(bout), bout];
    if (day === null || ring === null) continue;
    if (!ringDays.has(key)) ringDays.set(key, { day, ring, bouts: [] });
    ringDays.get(key)!.bouts.push(bout);
  }
  return new Map([...ringDays].sort(([, a], [, b]) => compareKnown(a.day, b.day) || a.ring - b.ring));
}

export function editsOf({ rings }: TournamentState, { day, ring }: Pick<RingDay, 'day' | 'ring'>): DayEdits {
  return rings.get(ring)?.edits[day] ?? NO_EDITS;
}

/** `turns` is in running order. */
export function withEdits(
  state: TournamentState,
  place: Pick<RingDay, 'day' | 'ring'>,
  turns: [slotId: string, edit: TurnEdit][],
  vacated = editsOf(state, place).vacated,
): TournamentState {
  const edited = turns.filter(([, edit]) => Object.keys(edit).length > 0);
  if (edited.length + vacated.length === 0 && editsOf(state, place) === NO_EDITS) return state;
  const order = edited.some(([, { joins }]) => joins) ? turns.map(([slotId]) => slotId) : [];
  return withRing(state, place.ring, ({ edits }) => ({
    edits: { ...edits, [place.day]: { order, turns: Object.fromEntries(edited), vacated } },
  }));
}
