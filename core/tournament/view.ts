import { once, oncePerKey } from '../once';
import { inQueueOrder, withOutlook } from '../ring/outlook';
import { publicQueue } from '../ring/public-queue';
import type { RingDay } from '../ring/ring-days';
import { RunningOrder, type Queue } from '../ring/running-order';
import type {
  Bout,
  BoutOutlook,
  Bracket,
  Category,
  CategoryRow,
  Corner,
  RingQueue,
  Schedule,
  Tournament,
} from '../schemas/public';
import { hallInstant, plannedInstant } from '../time';
import { isOver } from './bouts';
import { resolveBracket, stageOf } from './bracket';
import { compareCategories } from './categories';
import { medalsOf } from './medals';
import { hasWithdrawn, participantsOf, type Participant } from './participants';
import { allBouts, type BoutRecord, type TournamentState } from './records';
import { tournamentStatus } from './status';

/**
 * A tournament as the public sees it. Every reader and every alert goes through one of these, which is why a
 * hidden round cannot leak. Its parts are worked out on first use and kept; a write makes a new view.
 */
export class TournamentView {
  /** Holds hidden bouts too. */
  readonly order: RunningOrder;

  constructor(
    /** Holds hidden bouts too: never reply with it. */
    readonly state: TournamentState,
    readonly corner: (boxerId: string) => Corner,
    birthYear: (boxerId: string) => number,
    /** The view before a write that changed no boxer. It only saves work. */
    earlier?: TournamentView,
  ) {
    this.order = new RunningOrder(state, birthYear, earlier?.order);
  }

  get id(): string {
    return this.state.tournament.id;
  }

  header(now: number): Tournament {
    return { ...this.state.tournament, status: tournamentStatus(this.state.tournament, now) };
  }

  readonly participants: () => ReadonlyMap<string, Participant> = once(() => participantsOf(this.state));

  readonly category: (id: string) => Category = oncePerKey((id) => {
    const { ageGroup, sex, level, weightClass } = this.state.categories.get(id)!.category;
    return { id, ageGroup, sex, level, weightClass };
  });

  readonly categories: () => CategoryRow[] = once(() =>
    [...this.state.categories.keys()].map((id) => this.categoryRow(id)).sort(compareCategories),
  );

  /** Takes a public bout's record. */
  readonly present: (record: BoutRecord) => Bout = oncePerKey((record) => {
    const {
      id,
      categoryId,
      version,
      round,
      position,
      number,
      day,
      ring,
      status,
      winnerId,
      resultType,
      movedFrom,
    } = record;
    const { utcOffset } = this.state.tournament;
    const [red, blue] = [this.corner(record.redBoxerId!), this.corner(record.blueBoxerId!)];
    const inRingUntil = this.order.inRingUntil(record);
    return {
      id,
      tournamentId: this.id,
      categoryId,
      version,
      round,
      position,
      number,
      day,
      ring,
      status,
      redBoxerId: red.id,
      blueBoxerId: blue.id,
      winnerId,
      resultType,
      red,
      blue,
      stage: stageOf(resolveBracket(this.state.categories.get(categoryId)!), round),
      plannedAt: plannedInstant(day, record.plannedTime, utcOffset),
      sharesTime: record.plannedTime !== null && this.order.turnOf(record)?.plannedAt === null,
      movedFrom: movedFrom && {
        day: movedFrom.day,
        ring: movedFrom.ring,
        plannedAt: plannedInstant(movedFrom.day, movedFrom.plannedTime, utcOffset),
      },
      call: record.calledIn,
      inRingUntil: inRingUntil === null ? null : hallInstant(inRingUntil, utcOffset),
      withdrawnIds: isOver(record)
        ? []
        : [red.id, blue.id].filter((each) => hasWithdrawn(this.state.entries.get(each))),
      finishedAt: status === 'finished' ? hallInstant(record.finishedAt!, utcOffset) : null,
      category: this.category(categoryId),
    };
  });

  /** Takes the id of one of this tournament's categories. */
  readonly bracket: (categoryId: string) => Bracket = oncePerKey((categoryId) => {
    const bracket = resolveBracket(this.state.categories.get(categoryId)!);
    const slots = bracket.rounds.slice(0, bracket.publicRounds).flat();
    return {
      tournamentId: this.id,
      category: this.categoryRow(categoryId),
      roundCount: bracket.publicRounds === 0 ? 0 : bracket.rounds.length,
      publicRounds: bracket.publicRounds,
      bouts: slots.flatMap(({ bout }) => (bout ? [this.present(bout)] : [])),
      byes: slots.flatMap(({ kind, round, position, advances }) =>
        kind === 'bye' && advances ? [{ round, position, boxer: this.corner(advances) }] : [],
      ),
      medals: medalsOf(bracket).map((medal) => ({ ...medal, boxer: this.corner(medal.boxerId) })),
    };
  });

  /** The public bouts that have a day, by day, ring and running order, and the queues that they stand in. */
  schedule(now: number, only: { day?: string; ring?: number } = {}): Schedule {
    const isWanted = ({ day, ring }: Pick<Bout, 'day' | 'ring'>): boolean =>
      day === (only.day ?? day) && ring === (only.ring ?? ring);
    const queues = [...this.order.ringDays().values()].filter(isWanted).map((each) => this.queue(each, now));
    const bouts = this.listed()
      .filter(isWanted)
      .sort(this.order.compare)
      .map(this.present)
      .map((bout) => ({ ...bout, estimatedAt: this.awaited(bout, now).estimatedAt }));
    return { bouts: inQueueOrder(bouts, queues), queues };
  }

  bout(id: string): Bout | undefined {
    const record = this.records().get(id);
    return record && this.present(record);
  }

  slotIdOf({ id }: Bout): string {
    return this.records().get(id)!.slotId;
  }

  queue(ringDay: RingDay, now: number): RingQueue {
    const queue = this.order.queueAt(ringDay, now);
    if (!this.queues.has(queue)) this.queues.set(queue, publicQueue(this, ringDay, queue, now));
    return this.queues.get(queue)!;
  }

  /** A public bout with how near it is on its ring. */
  awaited(bout: Bout, now: number): Bout & BoutOutlook {
    const ringDay = this.order.ringDayOf(bout);
    return withOutlook(bout, ringDay && this.queue(ringDay, now));
  }

  private readonly queues = new WeakMap<Queue, RingQueue>();

  private readonly listed = once(() =>
    allBouts(this.state).filter((bout) => bout.public && bout.day !== null),
  );

  private readonly records = once(() => {
    const records = new Map<string, BoutRecord>();
    for (const bout of allBouts(this.state))
      if (bout.public) records.set(bout.slotId, bout).set(bout.id, bout);
    return records;
  });

  private readonly boxerCounts = once(() => {
    const counts = new Map<string | null, number>();
    for (const { categoryId } of this.participants().values())
      counts.set(categoryId, (counts.get(categoryId) ?? 0) + 1);
    return counts;
  });

  private categoryRow(id: string): CategoryRow {
    const { published } = this.state.categories.get(id)!.category;
    return { ...this.category(id), published, boxerCount: this.boxerCounts().get(id) ?? 0 };
  }
}
