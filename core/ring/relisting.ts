import {
  allBouts,
  changedBouts,
  type BoutRecord,
  type DayEdits,
  type TournamentState,
  type TurnEdit,
} from '../tournament/records';
import { editsOf, ringDayKey, ringDaysOf, withEdits, type RingDay } from './ring-days';
import { byNumber, listedTurns, type Turn } from './turns';

/** What a write stores about the running order, beyond the bouts' own numbers and times. */

type Place = Pick<RingDay, 'day' | 'ring'>;

/** Set for a write about one bout, as opposed to a list of them. */
export interface SingleMove {
  /** It names the bout's number, which is then its place. */
  numbered: boolean;
}

function sameListing(a: BoutRecord | undefined, b: BoutRecord | undefined): boolean {
  return (['day', 'ring', 'number', 'plannedTime'] as const).every((field) => a?.[field] === b?.[field]);
}

/** Compares the lists before and after one write. */
class Relisting {
  private readonly was: Map<string, BoutRecord>;
  private readonly is: Map<string, BoutRecord>;
  private readonly places = new Map<string, Place>();
  /** The order before the write, on each day and ring that it touches. */
  private readonly oldTurns = new Map<string, Turn[]>();

  constructor(
    before: TournamentState,
    private readonly after: TournamentState,
    private readonly single: SingleMove | undefined,
  ) {
    this.was = new Map(allBouts(before).map((bout) => [bout.slotId, bout]));
    this.is = new Map(allBouts(after).map((bout) => [bout.slotId, bout]));
    for (const { slotId, day, ring } of [...this.was.values(), ...this.is.values()])
      if (day !== null && ring !== null && this.changed(slotId))
        this.places.set(ringDayKey({ day, ring }), { day, ring });
    const ringDays = ringDaysOf(before);
    for (const [key, place] of this.places)
      this.oldTurns.set(key, listedTurns(before, ringDays.get(key) ?? { ...place, bouts: [] }));
  }

  result(): TournamentState {
    const ringDays = ringDaysOf(this.after);
    return [...this.places].reduce((state, [key, place]) => {
      const bouts = [...(ringDays.get(key)?.bouts ?? [])].sort(byNumber);
      const old = this.oldTurns.get(key)!;
      return withEdits(
        state,
        place,
        [...this.editsAfter(old, bouts)],
        this.vacatedAfter(old, editsOf(state, place)),
      );
    }, this.after);
  }

  private changed(slotId: string): boolean {
    return !sameListing(this.was.get(slotId), this.is.get(slotId));
  }

  /** A changed list is a new programme, and its gaps are meant. */
  private vacatedAfter(old: Turn[], { vacated }: DayEdits): string[] {
    if (!this.single) return [];
    const left = old.filter(
      ({ bout, edit, allotted, plannedAt, sessionAt }) =>
        this.changed(bout.slotId) && allotted !== null && plannedAt !== sessionAt && !edit.alone,
    );
    return [...new Set([...vacated, ...left.map(({ bout }) => bout.plannedTime!)])];
  }

  private editsAfter(old: Turn[], bouts: BoutRecord[]): Map<string, TurnEdit> {
    const stayed = old.filter(({ bout }) => !this.changed(bout.slotId));
    const edits = new Map(stayed.map(({ bout, edit }) => [bout.slotId, edit]));
    const relisted = bouts.filter(({ slotId }) => this.changed(slotId));
    // A list that comes whole to an empty ring or day reads as it is printed.
    const comesWhole = stayed.length === 0 && relisted.some(({ plannedTime }) => plannedTime !== null);
    for (const bout of comesWhole ? [] : relisted) {
      const edit = this.editOf(bout, stayed);
      if (edit) edits.set(bout.slotId, edit);
    }

    for (const opener of old.filter((turn) => this.leavesItsOpening(turn.bout))) {
      const heir = stayed
        .filter(({ leaderId }) => leaderId === opener.bout.slotId)
        .sort((a, b) => byNumber(a.bout, b.bout))[0];
      if (!heir) continue;
      const above = bouts[bouts.findIndex(({ slotId }) => slotId === heir.bout.slotId) - 1];
      const replaced = above?.plannedTime && this.changed(above.slotId) && !edits.has(above.slotId);
      if (!replaced)
        edits.set(heir.bout.slotId, {
          ...heir.edit,
          opensAt: opener.bout.plannedTime ?? opener.edit.opensAt,
        });
    }
    return edits;
  }

  /** A session's first bout may go elsewhere, but the session still opens on time. A new time there moves the session. */
  private leavesItsOpening(was: BoutRecord): boolean {
    const is = this.is.get(was.slotId);
    return (
      this.changed(was.slotId) &&
      (!is || ringDayKey(is) !== ringDayKey(was) || is.plannedTime === (was.plannedTime ?? is.plannedTime))
    );
  }

  private editOf(bout: BoutRecord, stayed: Turn[]): TurnEdit | undefined {
    const was = this.was.get(bout.slotId);
    const from = was && this.oldTurns.get(ringDayKey(was));
    if (!was || !from) return undefined;
    const arrives = ringDayKey(was) !== ringDayKey(bout);
    const numbered = this.single?.numbered ?? was.number !== bout.number;
    const led = was.plannedTime !== null && from.some(({ leaderId }) => leaderId === bout.slotId);
    const timesHere = stayed.flatMap((turn) => turn.bout.plannedTime ?? turn.edit.opensAt ?? []);

    const { plannedTime } = bout;
    const { inPairList, edit } = from.find((turn) => turn.bout === was)!;
    const retimed = plannedTime !== was.plannedTime;
    const bringsOpening = inPairList && !retimed;
    const untimed = plannedTime === null || (bringsOpening && timesHere.some((time) => time >= plannedTime));
    if (arrives && untimed && !numbered) return { guest: true, joins: 'previous' };
    if (plannedTime === null) return undefined;
    if (!arrives && !retimed) return edit.alone && { alone: true };
    // One bout's new time must not drag along the untimed bouts that are numbered after it.
    const postponed = this.single && !led && timesHere.some((time) => time < plannedTime);
    return (arrives && (this.single || !numbered)) || postponed ? { alone: true } : undefined;
  }
}

/** Keeps the running order true through a write that changes bouts' days, rings, numbers or times. */
export function relisted(
  before: TournamentState,
  after: TournamentState,
  single?: SingleMove,
): TournamentState {
  const relists = changedBouts(before, after).some(([was, is]) => !sameListing(was, is));
  return relists ? new Relisting(before, after, single).result() : after;
}
