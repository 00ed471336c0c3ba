import { MINUTE } from '@boxing/core/time';
import { isOpen, plannedAt, type Model, type ModelBout } from './model';
import { AFTERNOON_MINUTES, SLOT_MINUTES, type Luck } from './plan';

export const HABITS = ['prepares and calls', 'calls', 'enters results', 'enters three at once'] as const;

export interface Hall {
  luck: Luck;
  model: Model;
  /** When each bout truly began, which the server may never be told. */
  trueStarts: Map<string, number>;
  /** Sends a secretary's write, and tells whether it was accepted. */
  patch(bout: ModelBout, changes: Partial<ModelBout>): Promise<boolean>;
}

/** One ring on one day: it opens late, keeps a pace of its own, stalls now and then, and has its own secretary. */
export class Ring {
  private freeAt: number;
  private readonly pace: number;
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
    if (this.boxing) this.unentered.push(this.boxing);
    const [next, onDeck] = model.bouts
      .filter((bout) => bout.pair && isOpen(bout) && bout.day === day && bout.ring === this.number)
      .filter((bout) => !trueStarts.has(bout.id) && this.mayStart(bout, now))
      .sort((a, b) => plannedAt(a) - plannedAt(b));
    this.boxing = undefined;

    const batch = this.habit === 'enters three at once' ? 3 : 1;
    if (!next || this.unentered.length >= batch)
      for (const bout of this.unentered.splice(0)) await this.score(bout);
    if (!next?.pair) return;
    if (luck.chance(0.02)) return void (await this.hall.patch(next, { status: 'cancelled' }));
    if (luck.chance(0.05)) return this.score(next, 'wo');

    if (this.habit === 'calls' || this.habit === 'prepares and calls')
      await this.hall.patch(next, { status: 'called' });
    if (this.habit === 'prepares and calls' && onDeck?.pair)
      await this.hall.patch(onDeck, { status: 'preparing' });
    trueStarts.set(next.id, now);
    this.boxing = next;
    const share = luck.chance(0.15) ? luck.between(0.3, 0.7) : luck.between(0.9, 1.15);
    const stall = luck.chance(0.02) ? luck.between(10, 30) : 0;
    this.freeAt = now + (SLOT_MINUTES * this.pace * share + stall) * MINUTE;
  }

  /** A ring runs up to half an hour early, but does not cut its lunch short. */
  private mayStart(bout: ModelBout, now: number) {
    const afternoon = this.plannedOpening + AFTERNOON_MINUTES * MINUTE;
    return plannedAt(bout) <= now + 30 * MINUTE && (plannedAt(bout) < afternoon || now >= afternoon);
  }

  private async score(bout: ModelBout, resultType = 'points') {
    const { luck } = this.hall;
    if (!bout.pair) return;
    const finish = (winnerId: string) => this.hall.patch(bout, { status: 'finished', winnerId, resultType });
    await finish(luck.pick(bout.pair));
    if (!luck.chance(0.08)) return;
    if (luck.chance(0.5))
      await this.hall.patch(bout, { status: 'scheduled', winnerId: null, resultType: null });
    await finish(luck.pick(bout.pair));
  }
}
