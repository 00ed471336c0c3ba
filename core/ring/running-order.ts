import { forecast, UNFORESEEN, type Expected } from '../estimate';
import { experienceOf } from '../estimate/lengths';
import { once, oncePerKey } from '../once';
import { DAY, hallDay, HOUR, MINUTE, minuteOf, nextMinute, startOfDay } from '../time';
import { compareKnown, isWaiting } from '../tournament/bouts';
import { allBouts, type BoutRecord, type TournamentState } from '../tournament/records';
import { Courses, type QueuedTurn } from './courses';
import { ringDayKey, ringDaysOf, type RingDay } from './ring-days';

/** A ring that boxes past midnight is still on the day that it began, until it has been silent this long. */
const OVERRUN = HOUR;
/** Lets a bout that is called just before midnight be boxed to its end. */
const LONGEST_BOUT = 20 * MINUTE;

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
  private readonly courses: Courses;

  constructor(
    private readonly state: TournamentState,
    birthYear: (boxerId: string) => number,
    earlier?: RunningOrder,
  ) {
    this.courses = new Courses(state, birthYear, earlier?.courses);
  }

  readonly ringDays: () => ReadonlyMap<string, RingDay> = once(() => ringDaysOf(this.state));

  ringDayOf(bout: Pick<BoutRecord, 'day' | 'ring'>): RingDay | undefined {
    return this.ringDays().get(ringDayKey(bout));
  }

  turns(ringDay: RingDay): QueuedTurn[] {
    return this.courses.of(ringDay).turns;
  }

  turnOf(bout: BoutRecord): QueuedTurn | undefined {
    const ringDay = this.ringDayOf(bout);
    return ringDay && this.turns(ringDay)[this.placeOf(bout) ?? -1];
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
    const [{ turns, history, breaks }, today] = [this.courses.of(ringDay), hallDay(now, utcOffset)];
    const over = ringDay.day < today && now > nextMinute((history?.markedAt ?? -Infinity) + OVERRUN);
    const resumesAt = breaks.at(-1)?.until ?? null;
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
            { history, resumesAt, experience: this.experience()(history) },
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

  private placeOf(bout: BoutRecord): number | null {
    const ringDay = this.ringDayOf(bout);
    return (ringDay && this.courses.of(ringDay).places.get(bout)) ?? null;
  }

  private readonly calls = once(() => allBouts(this.state).filter(({ calledAt }) => calledAt !== null));

  private readonly lastCall = oncePerKey((ring: number) =>
    latest(
      this.calls().filter((bout) => bout.ring === ring),
      'calledAt',
      'calledIn',
    ),
  );

  private readonly experience = once(() =>
    experienceOf([...this.ringDays().values()].flatMap((ringDay) => this.courses.of(ringDay).history ?? [])),
  );
}
