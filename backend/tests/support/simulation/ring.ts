import { MINUTE } from '@boxing/core/time';
import { isOpen, plannedAt, type Model, type ModelBout } from './model';
import { AFTERNOON_MINUTES, TIMED_RING, type Luck } from './plan';

export const HABITS = ['prepares and calls', 'calls', 'enters results', 'enters three at once'] as const;

/** Nobody boxes sooner than this after the round before has ended. */
const REST = 10 * MINUTE;

export interface Hall {
  luck: Luck;
  model: Model;
  /** When each bout truly began, which the server may never be told. */
  trueStarts: Map<string, number>;
  /** The bouts that were brought forward, by staff or because the pair before them could not box yet. */
  outOfTurn: Set<string>;
  counts: Record<'breaks' | 'reorderings', number>;
  /** Sends a secretary's write, and tells whether it was accepted. */
  patch(bout: ModelBout, changes: Partial<ModelBout> & { place?: number }): Promise<boolean>;
  announceBreak(ring: number, until: number): Promise<void>;
}

/** One ring on one day: it opens late, keeps a pace of its own, stalls now and then, and has its own secretary. */
export class Ring {
  private freeAt: number;
  private readonly pace: number;
  /** The turn of the last bout that went by the list. */
  private reached = 0;
  private boxing: ModelBout | undefined;
  private readonly unentered: ModelBout[] = [];

  constructor(
    private readonly hall: Hall,
    private readonly number: number,
    private readonly habit: (typeof HABITS)[number],
    private readonly plannedOpening: number,
  ) {
    this.freeAt = plannedOpening + hall.luck.between(0, 40) * MINUTE;
    this.pace = hall.luck.between(0.85, 1.3);
  }

  async step(now: number, day: string) {
    if (now < this.freeAt) return;
    const { luck, model, trueStarts } = this.hall;
    const takesBreak = this.boxing && luck.chance(0.04);
    if (this.boxing) this.unentered.push(this.boxing);
    this.boxing = undefined;
    const batch = this.habit === 'enters three at once' ? 3 : 1;
    if (takesBreak || this.ready(now, day).length === 0 || this.unentered.length >= batch)
      for (const bout of this.unentered.splice(0)) await this.score(bout);
    if (takesBreak) return this.pause(now);

    await this.reorder(this.ready(now, day));
    const [next, onDeck] = this.ready(now, day);
    if (!next) return;
    const present = next.pair!.filter((boxerId) => !model.withdrawn.has(boxerId));
    if (present.length === 0 || luck.chance(0.02))
      return void (await this.hall.patch(next, { status: 'cancelled' }));
    if (present.length === 1 || luck.chance(0.05))
      return void (await this.hall.patch(next, {
        status: 'finished',
        winnerId: present[0],
        resultType: 'wo',
      }));

    if (this.habit === 'calls' || this.habit === 'prepares and calls')
      await this.hall.patch(next, { status: 'called' });
    if (this.habit === 'prepares and calls' && onDeck) await this.hall.patch(onDeck, { status: 'preparing' });
    trueStarts.set(next.id, now);
    if (
      this.waiting(day).some(
        (bout) =>
          bout.turn < next.turn &&
          (bout.pair || bout.turn > this.reached) &&
          !bout.postponed &&
          !next.postponed,
      )
    )
      this.hall.outOfTurn.add(next.id);
    if (!next.postponed) this.reached = next.turn;
    this.boxing = next;
    const share = luck.chance(0.15) ? luck.between(0.3, 0.7) : luck.between(0.9, 1.15);
    const stall = luck.chance(0.02) ? luck.between(10, 30) : 0;
    this.freeAt = now + (next.minutes * this.pace * share + stall) * MINUTE;
  }

  /** Hidden ones too, but no bye. */
  private waiting(day: string) {
    const { model, trueStarts } = this.hall;
    const roundOf = (id: string) => model.categories.find((category) => category.id === id)!.round;
    return model.bouts
      .filter(
        (bout) => isOpen(bout) && bout.day === day && bout.ring === this.number && !trueStarts.has(bout.id),
      )
      .filter((bout) => bout.pair || bout.round > roundOf(bout.categoryId));
  }

  /** The pairs that could box now, in the hall's own order. */
  private ready(now: number, day: string) {
    const rank = (bout: ModelBout) =>
      bout.status === 'preparing' ? 0 : bout.postponed && this.number !== TIMED_RING ? 1 : 2;
    return this.waiting(day)
      .filter((bout) => bout.pair && this.mayStart(bout, now))
      .sort((a, b) => rank(a) - rank(b) || a.turn - b.turn);
  }

  /** A timetable runs up to half an hour early. No ring cuts its lunch short, or boxes a postponed pair early. */
  private mayStart(bout: ModelBout, now: number) {
    const afternoon = this.plannedOpening + AFTERNOON_MINUTES * MINUTE;
    if (now < bout.pairedAt + REST) return false;
    if (bout.postponed) return now >= plannedAt(bout)!;
    return (
      (this.number !== TIMED_RING || bout.turn <= now + 30 * MINUTE) &&
      (bout.turn < afternoon || now >= afternoon)
    );
  }

  private async pause(now: number) {
    this.freeAt = now + this.hall.luck.pick([10, 20, 45]) * MINUTE;
    await this.hall.announceBreak(this.number, this.freeAt);
    this.hall.counts.breaks += 1;
  }

  /** The pair that is due is not ready, and goes two places down; or a later one must leave, and goes next. */
  private async reorder([first, , third, , fifth]: ModelBout[]) {
    const { luck, counts, outOfTurn } = this.hall;
    if (!first || !third || !fifth || first.postponed || fifth.postponed || !luck.chance(0.1)) return;
    counts.reorderings += 1;
    const unentered = this.unentered.length;
    if (luck.chance(0.7)) {
      first.turn = third.turn + 1;
      await this.hall.patch(first, { status: 'scheduled', place: unentered + 3 });
    } else {
      fifth.turn = first.turn - 1;
      outOfTurn.add(fifth.id);
      await this.hall.patch(fifth, { status: 'preparing', place: 1 });
    }
  }

  private async score(bout: ModelBout) {
    const { luck } = this.hall;
    if (!bout.pair) return;
    const finish = (winnerId: string) =>
      this.hall.patch(bout, { status: 'finished', winnerId, resultType: 'points' });
    await finish(luck.pick(bout.pair));
    if (!luck.chance(0.08)) return;
    if (luck.chance(0.5))
      await this.hall.patch(bout, { status: 'scheduled', winnerId: null, resultType: null });
    await finish(luck.pick(bout.pair));
  }
}
