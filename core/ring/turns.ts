import { plannedInstant } from '../time';
import { compareKnown } from '../tournament/bouts';
import { resolveBracket, slotOf } from '../tournament/bracket';
import type { BoutRecord, DayEdits, TournamentState, TurnEdit } from '../tournament/records';
import { readPlan, type Plan, type PrintedTime } from './plan';
import { editsOf, type RingDay } from './ring-days';

/** A bout in its place on a ring. */
export interface Turn extends Plan {
  bout: BoutRecord;
  edit: TurnEdit;
  /** The slot of the bout whose time it goes under, when it has none on its own row. */
  leaderId?: string;
  /** The time that it was moved to. */
  movedTo: number | null;
}

const NO_PLAN: Plan = { plannedAt: null, sessionAt: null, inPairList: true, allotted: null };

export function byNumber(a: BoutRecord, b: BoutRecord): number {
  return (
    compareKnown(a.number, b.number) || compareKnown(a.plannedTime, b.plannedTime) || compareKnown(a.id, b.id)
  );
}

interface Row extends PrintedTime, Pick<Turn, 'edit' | 'leaderId'> {
  /** Missing at a time that a bout was moved away from. */
  bout?: BoutRecord;
}

/** By time, where a bout with none follows the one numbered before it. */
function rowsOf(bouts: BoutRecord[], edits: DayEdits, instantOf: (time: string) => number): Row[] {
  let leader: { slotId: string; at: number } | undefined;
  const rows = bouts.sort(byNumber).map((bout): Row => {
    const edit = edits.turns[bout.slotId] ?? {};
    const [time, onItsRow] = [bout.plannedTime ?? edit.opensAt, bout.plannedTime !== null];
    if (!time) return { bout, edit, onItsRow, at: leader?.at ?? null, leaderId: leader?.slotId };
    const at = instantOf(time);
    if (!edit.alone) leader = { slotId: bout.slotId, at };
    return { bout, edit, onItsRow, at };
  });
  for (const at of edits.vacated.map(instantOf))
    if (!rows.some((row) => row.at === at && !row.edit.alone)) rows.push({ edit: {}, onItsRow: true, at });
  const rank = ({ edit }: Row): number => Number(edit.alone ?? false);
  return rows.sort((a, b) => compareKnown(a.at ?? -Infinity, b.at ?? -Infinity) || rank(a) - rank(b));
}

/** A bout that was moved to a time of its own is no part of the programme: it fits into the session that it falls in. */
function printedTurns(rows: Row[]): Turn[] {
  const moved = rows.filter(({ edit }) => edit.alone);
  const plans = readPlan(rows.filter(({ edit }) => !edit.alone));
  let read = 0;
  return rows.flatMap(({ bout, edit, leaderId, at }): Turn[] => {
    if (!edit.alone) read += 1;
    const plan = plans[read - 1];
    if (!bout) return [];
    if (!edit.alone)
      return [{ bout, edit, leaderId, ...plan!, movedTo: bout.movedFrom && !plan!.inPairList ? at : null }];
    const shared = moved.filter((row) => row.at === at).length > 1;
    const [sessionAt, allotted] = plan ? [plan.sessionAt, plan.allotted] : [at, null];
    return [
      { bout, edit, plannedAt: shared ? null : at, sessionAt, allotted, inPairList: shared, movedTo: at },
    ];
  });
}

function inSessionOf(neighbour: Turn | undefined, turn: Turn): Turn {
  return neighbour ? { ...turn, sessionAt: neighbour.sessionAt } : turn;
}

/** Puts each bout that was placed by hand beside its stored neighbour. The others keep the printed order. */
function withPlaced(turns: Turn[], order: readonly string[]): Turn[] {
  const bySlot = new Map(turns.map((turn) => [turn.bout.slotId, turn]));
  const result = turns.filter(({ edit }) => !edit.joins);
  let [previous, placed]: [Turn | undefined, Turn[]] = [undefined, []];
  const insertUpTo = (next: Turn | undefined): void => {
    const behind = placed.filter(({ edit }) => !next || (previous && edit.joins === 'previous'));
    const ahead = placed.filter((turn) => !behind.includes(turn));
    const anchor = previous ?? result.at(-1);
    result.splice(result.indexOf(anchor!) + 1, 0, ...behind.map((turn) => inSessionOf(anchor, turn)));
    if (next) result.splice(result.indexOf(next), 0, ...ahead.map((turn) => inSessionOf(next, turn)));
    [previous, placed] = [next, []];
  };
  for (const turn of order.flatMap((slotId) => bySlot.get(slotId) ?? [])) {
    if (turn.edit.joins) placed.push(turn);
    else insertUpTo(turn);
  }
  insertUpTo(undefined);
  return result;
}

/** A pair marked `preparing` is next, wherever it stood. */
function preparingFirst(turns: Turn[]): Turn[] {
  const first = turns.findIndex(({ bout }) => bout.status === 'scheduled');
  if (first < 0) return turns;
  const rest = turns.slice(first);
  const isPreparing = ({ bout }: Turn): boolean => bout.status === 'preparing';
  return [
    ...turns.slice(0, first),
    ...rest
      .filter(isPreparing)
      .map((turn) => inSessionOf(turns[first], { ...turn, edit: { ...turn.edit, joins: 'next' } })),
    ...rest.filter((turn) => !isPreparing(turn)),
  ];
}

function isBye({ categories }: TournamentState, bout: BoutRecord): boolean {
  const category = categories.get(bout.categoryId)!;
  return (
    category.category.draw.length > 0 && (slotOf(resolveBracket(category), bout)?.kind ?? 'bye') === 'bye'
  );
}

/** One ring's day in running order. Byes are left out only after the sessions are cut, since one may carry an opening. */
export function turnsOf(state: TournamentState, ringDay: RingDay): Turn[] {
  return preparingFirst(listedTurns(state, ringDay).filter(({ bout }) => !isBye(state, bout)));
}

/** The order as it is stored, whatever the bouts' statuses. */
export function listedTurns(state: TournamentState, ringDay: RingDay): Turn[] {
  const [{ bouts, day }, edits, { utcOffset }] = [ringDay, editsOf(state, ringDay), state.tournament];
  const isGuest = ({ slotId }: BoutRecord): boolean => edits.turns[slotId]?.guest === true;
  const guests = bouts
    .filter(isGuest)
    .map((bout): Turn => ({ bout, edit: edits.turns[bout.slotId]!, movedTo: null, ...NO_PLAN }));
  const instantOf = (time: string): number => Date.parse(plannedInstant(day, time, utcOffset)!);
  const printed = printedTurns(
    rowsOf(
      bouts.filter((bout) => !isGuest(bout)),
      edits,
      instantOf,
    ),
  );
  return withPlaced([...printed, ...guests], edits.order);
}
