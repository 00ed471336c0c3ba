import { forecast, UNFORESEEN, type Expected, type QueuedBout } from '../estimate';
import { readHistory, type History } from '../estimate/history';
import { experienceOf, nominalLength } from '../estimate/lengths';
import { once, oncePerKey } from '../once';
import { DAY, hallDay, HOUR, MINUTE, minuteOf, nextMinute, startOfDay } from '../time';
import { compareKnown, isWaiting } from '../tournament/bouts';
import { hasWithdrawn } from '../tournament/participants';
import { allBouts, type BoutRecord, type Break, type TournamentState } from '../tournament/records';
import { ringDayKey, ringDaysOf, type RingDay } from './ring-days';
import { turnsOf, type Turn } from './turns';

/** A ring that boxes past midnight is still on the day that it began, until it has been silent this long. */
const OVERRUN = HOUR;
/** Lets a bout that is called just before midnight be boxed to its end. */
const LONGEST_BOUT = 20 * MINUTE;

export type QueuedTurn = Turn & QueuedBout;

/** A ring's day at one moment. */
export interface Queue {
  /** The day has ended, whatever was left unboxed. */
  over: boolean;
  inRing: BoutRecord | undefined;
  /** The bouts that have yet to be called, the next one first. */
  waiting: Expected<QueuedTurn>[];
  /** The bout that finished last. */
  previous: BoutRecord | undefined;
  breakUntil: number | null;
}

function latest(
  bouts: BoutRecord[],
  at: 'calledAt' | 'finishedAt',
  write: 'calledIn' | 'finishedIn',
): BoutRecord | undefined {
  return bouts.sort((a, b) => a[at]! - b[at]! || (a[write] ?? 0) - (b[write] ?? 0)).at(-1);
}

/**
 * Who boxes when on each ring of a tournament, hidden bouts included. The schedule, the board, the staff's list,
 * the estimate and the alerts all read this. Its parts are worked out on first use.
 */
export class RunningOrder {
  constructor(
    private readonly state: TournamentState,
    private readonly birthYear: (boxerId: string) => number,
  ) {}

  readonly ringDays: () => ReadonlyMap<string, RingDay> = once(() => ringDaysOf(this.state));

  ringDayOf(bout: Pick<BoutRecord, 'day' | 'ring'>): RingDay | undefined {
    return this.ringDays().get(ringDayKey(bout));
  }

  readonly turns: (ringDay: RingDay) => QueuedTurn[] = oncePerKey((ringDay) =>
    turnsOf(this.state, ringDay).map((turn) => this.queued(turn)),
  );

  turnOf(bout: BoutRecord): QueuedTurn | undefined {
    const ringDay = this.ringDayOf(bout);
    return ringDay && this.turns(ringDay)[this.places(ringDay).get(bout) ?? -1];
  }

  /** Sorts by day, ring and turn. */
  readonly compare = (a: BoutRecord, b: BoutRecord): number =>
    compareKnown(a.day, b.day) ||
    compareKnown(a.ring, b.ring) ||
    compareKnown(this.placeOf(a), this.placeOf(b)) ||
    compareKnown(a.plannedTime, b.plannedTime) ||
    compareKnown(a.number, b.number) ||
    compareKnown(a.id, b.id);

  /** When a called bout stops counting as in the ring; `null` if it is not called, or another has been since. */
  inRingUntil(bout: BoutRecord): number | null {
    if (bout.status !== 'called' || (bout.ring !== null && this.lastCall(bout.ring) !== bout)) return null;
    const { utcOffset } = this.state.tournament;
    const dayEnds = startOfDay(hallDay(bout.calledAt!, utcOffset), utcOffset) + DAY;
    return Math.max(dayEnds, nextMinute(bout.calledAt! + LONGEST_BOUT));
  }

  /** All readers within one minute share a queue. */
  queueAt(ringDay: RingDay, now: number): Queue {
    if (this.queues?.minute !== minuteOf(now))
      this.queues = { minute: minuteOf(now), of: oncePerKey((each) => this.readQueue(each, now)) };
    return this.queues.of(ringDay);
  }

  private queues?: { minute: number; of: (ringDay: RingDay) => Queue };

  private readQueue(ringDay: RingDay, now: number): Queue {
    const { utcOffset } = this.state.tournament;
    const [turns, history, today] = [this.turns(ringDay), this.history(ringDay), hallDay(now, utcOffset)];
    const over = ringDay.day < today && now > nextMinute((history?.markedAt ?? -Infinity) + OVERRUN);
    const resumesAt = this.breaks(ringDay).at(-1)?.until ?? null;
    const called = this.lastCall(ringDay.ring);
    // A pair from another day's list holds the ring all the same.
    const holdsRing =
      called && [called.day, today].includes(ringDay.day) && now < (this.inRingUntil(called) ?? now);
    const notPast = (each: Expected<QueuedTurn>): typeof each =>
      each.start !== null && each.start < nextMinute(now) ? { ...each, start: nextMinute(now) } : each;
    return {
      over,
      inRing: holdsRing ? called : undefined,
      waiting: over
        ? turns.filter(isWaiting).map((turn) => ({ ...UNFORESEEN, turn }))
        : forecast(
            turns,
            { history, resumesAt, experience: this.experience(ringDay) },
            minuteOf(now) * MINUTE,
          ).map(notPast),
      previous: latest(
        ringDay.bouts.filter(({ status }) => status === 'finished'),
        'finishedAt',
        'finishedIn',
      ),
      breakUntil: !over && resumesAt !== null && resumesAt > now ? resumesAt : null,
    };
  }

  private readonly places = oncePerKey(
    (ringDay: RingDay) => new Map(this.turns(ringDay).map(({ bout }, place) => [bout, place])),
  );

  private placeOf(bout: BoutRecord): number | null {
    const ringDay = this.ringDayOf(bout);
    return (ringDay && this.places(ringDay).get(bout)) ?? null;
  }

  private readonly lastCall = oncePerKey((ring: number) =>
    latest(
      allBouts(this.state).filter((bout) => bout.ring === ring && bout.calledAt !== null),
      'calledAt',
      'calledIn',
    ),
  );

  private breaks({ day, ring }: RingDay): Break[] {
    const start = startOfDay(day, this.state.tournament.utcOffset);
    return (
      this.state.rings.get(ring)?.breaks.filter(({ from, until }) => until > start && from < start + DAY) ??
      []
    );
  }

  private readonly history: (ringDay: RingDay) => History | null = oncePerKey((ringDay) =>
    readHistory(this.turns(ringDay), this.breaks(ringDay)),
  );

  private readonly experience = oncePerKey((ringDay: RingDay) =>
    experienceOf(
      [...this.ringDays().values()].flatMap((other) =>
        other === ringDay ? [] : (this.history(other) ?? []),
      ),
    ),
  );

  /** The age of the group's oldest drawn boxer, which sets the length of its rounds. */
  private readonly ageOf = oncePerKey((ageGroup: string): number | null => {
    const years = [...this.state.categories.values()]
      .flatMap(({ category }) => (category.ageGroup === ageGroup ? category.draw : []))
      .flatMap((boxerId) => (boxerId ? this.birthYear(boxerId) : []));
    return years.length > 0 ? parseInt(this.state.tournament.startDate) - Math.min(...years) : null;
  });

  private queued(turn: Turn): QueuedTurn {
    const { bout, edit, allotted, movedTo } = turn;
    const { status, resultType, calledAt, finishedAt } = bout;
    const { categories, entries } = this.state;
    const { ageGroup } = categories.get(bout.categoryId)!.category;
    return {
      ...turn,
      status,
      resultType,
      calledAt,
      finishedAt,
      ...nominalLength(allotted, ageGroup, this.ageOf(ageGroup)),
      placed: edit.joins !== undefined,
      movedTo: edit.joins ? null : movedTo,
      hidden: !bout.public,
      forfeited:
        bout.public && [bout.redBoxerId!, bout.blueBoxerId!].some((id) => hasWithdrawn(entries.get(id))),
    };
  }
}
