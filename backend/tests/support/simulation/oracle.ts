import { Memory, type Outlook } from './memory';
import { isOpen, plannedAt, type Model, type ModelBout, type ModelCategory } from './model';

const MINUTE = 60_000;

export interface Expected {
  type: string;
  /** The bout's id, or the category's for a bracket alert. */
  about: string;
  at: number;
  drift?: boolean;
}

export class Fan {
  readonly follows = new Set<string>();
  readonly expected: Expected[] = [];
  private readonly memories = new Map<string, Memory>();
  readonly lastBracketNews = new Map<string, string>();

  constructor(readonly preferences: { leadMinutes: number; alertTypes: string[] }) {}

  memoryOf(boutId: string) {
    if (!this.memories.has(boutId))
      this.memories.set(boutId, new Memory(this.preferences.leadMinutes * MINUTE));
    return this.memories.get(boutId)!;
  }

  wants(type: string) {
    return this.preferences.alertTypes.includes(type);
  }
}

/** The alert rules, restated user by user with none of the server's code. Only the estimate is taken from it. */
export class Oracle {
  readonly fans: Fan[] = [];
  /** For each bout, the instants at which it was public. */
  readonly publicAt = new Map<string, Set<number>>();

  constructor(
    private readonly model: Model,
    private readonly outlookOf: (boutId: string) => Outlook,
  ) {}

  /** Makes a write to one category of the model, and notes the alerts that it must raise. */
  write(category: ModelCategory, now: number, change: () => void) {
    const own = this.model.bouts.filter(({ categoryId }) => categoryId === category.id);
    const [was, boutsWere] = structuredClone([category, own] as const);
    change();
    this.model.resolve(category, now);
    own.forEach((bout, index) => this.boutChanged(boutsWere[index]!, bout, now));

    const redrawn = category.published && (!was.published || String(was.draw) !== String(category.draw));
    const newPairs = own.flatMap(({ pair }, index) =>
      pair && String(pair) !== String(boutsWere[index]!.pair) ? pair : [],
    );
    const current = own.filter(({ pair, round }) => pair && round === category.round);
    const news = JSON.stringify([
      category.draw,
      category.round,
      current.map((bout) => [bout.pair, plannedAt(bout), bout.ring]),
    ]);
    for (const fan of this.fansOf(
      this.present(redrawn || category.round > was.round ? category.stillIn : newPairs),
    )) {
      if (!fan.wants('bracket') || fan.lastBracketNews.get(category.id) === news) continue;
      fan.lastBracketNews.set(category.id, news);
      fan.expected.push({ type: 'bracket', about: category.id, at: now });
    }
  }

  withdraw(bout: ModelBout, boxerId: string, now: number) {
    this.model.withdrawn.add(boxerId);
    for (const fan of this.fansOf(bout.pair!)) this.news(fan, 'schedule', bout, now);
  }

  /** Notes the ring and drift alerts that are due at this instant. */
  look(now: number) {
    const today = new Date(now + 5 * 60 * MINUTE).toISOString().slice(0, 10);
    for (const bout of this.model.bouts) {
      if (!bout.pair) continue;
      this.publicAt.set(bout.id, (this.publicAt.get(bout.id) ?? new Set<number>()).add(now));
      if (!isOpen(bout) || bout.day !== today) continue;
      const outlook = this.outlookOf(bout.id);
      for (const fan of this.fansOf(this.present(bout.pair))) this.timed(fan, bout, outlook, now);
    }
  }

  private timed(fan: Fan, bout: ModelBout, outlook: Outlook, now: number) {
    const [{ planned, start, isNext }, memory] = [outlook, fan.memoryOf(bout.id)];
    const inLead = start !== null && now >= (planned ?? start) - fan.preferences.leadMinutes * MINUTE;
    const summoned = bout.status !== 'scheduled' || inLead || (isNext && planned === null);
    if (summoned && fan.wants('ring') && !memory.ringAlertSent) {
      memory.ringAlertSent = true;
      memory.tell(now, start ?? now, true);
      fan.expected.push({ type: 'ring', about: bout.id, at: now });
    } else if (bout.status !== 'called' && (fan.wants('ring') || fan.wants('schedule'))) {
      if (memory.takeDrift(outlook, bout.status === 'preparing', now))
        fan.expected.push({ type: 'schedule', about: bout.id, at: now, drift: true });
    }
  }

  private boutChanged(was: ModelBout, is: ModelBout, now: number) {
    if (!was.pair || !is.pair) return;
    const moved = was.ring !== is.ring || plannedAt(was) !== plannedAt(is);
    const raised = {
      result: was.winnerId !== is.winnerId || (is.winnerId !== null && was.resultType !== is.resultType),
      schedule: isOpen(is) ? moved || was.status === 'cancelled' : is.status === 'cancelled' && isOpen(was),
    };
    for (const fan of this.fansOf(is.pair.filter((boxerId) => was.pair!.includes(boxerId))))
      for (const [type, happened] of Object.entries(raised)) if (happened) this.news(fan, type, is, now);
  }

  private news(fan: Fan, type: string, { id }: ModelBout, now: number) {
    if (!fan.wants(type)) return;
    fan.expected.push({ type, about: id, at: now });
    if (type === 'schedule') fan.memoryOf(id).tell(now, this.outlookOf(id).start ?? Infinity, false);
  }

  private present(boxerIds: string[]) {
    return boxerIds.filter((boxerId) => !this.model.withdrawn.has(boxerId));
  }

  private fansOf(boxerIds: string[]) {
    return this.fans.filter((fan) => boxerIds.some((boxerId) => fan.follows.has(boxerId)));
  }
}
