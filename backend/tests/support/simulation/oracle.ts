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
  readonly ringAlerts = new Map<string, { at: number; planned: number }>();
  readonly driftsSpent = new Set<string>();
  readonly lastBracketNews = new Map<string, string>();

  constructor(readonly preferences: { leadMinutes: number; alertTypes: string[] }) {}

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
    private readonly estimateOf: (boutId: string) => number | null,
  ) {}

  /** Makes a write to one category of the model, and notes the alerts that it must raise. */
  write(category: ModelCategory, now: number, change: () => void) {
    const own = this.model.bouts.filter(({ categoryId }) => categoryId === category.id);
    const [was, boutsWere] = structuredClone([category, own] as const);
    change();
    this.model.resolve(category);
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
    for (const fan of this.fansOf(redrawn || category.round > was.round ? category.stillIn : newPairs)) {
      if (!fan.wants('bracket') || fan.lastBracketNews.get(category.id) === news) continue;
      fan.lastBracketNews.set(category.id, news);
      fan.expected.push({ type: 'bracket', about: category.id, at: now });
    }
  }

  /** Notes the ring and drift alerts that are due at this instant. */
  look(now: number) {
    const today = new Date(now + 5 * 60 * MINUTE).toISOString().slice(0, 10);
    for (const bout of this.model.bouts) {
      if (!bout.pair) continue;
      this.publicAt.set(bout.id, (this.publicAt.get(bout.id) ?? new Set<number>()).add(now));
      if (!isOpen(bout) || bout.day < today) continue;
      const planned = plannedAt(bout);
      const start = this.estimateOf(bout.id) ?? planned;
      const noLeadReaches = bout.status === 'scheduled' && Math.min(planned, start) > now + 120 * MINUTE;
      if (!noLeadReaches) for (const fan of this.fansOf(bout.pair)) this.timed(fan, bout, start, now);
    }
  }

  private timed(fan: Fan, bout: ModelBout, start: number, now: number) {
    const [lead, planned] = [fan.preferences.leadMinutes * MINUTE, plannedAt(bout)];
    const summoned = bout.status !== 'scheduled' || now >= planned - lead;
    if (summoned && fan.wants('ring') && !fan.ringAlerts.has(bout.id)) {
      fan.ringAlerts.set(bout.id, { at: now, planned });
      fan.expected.push({ type: 'ring', about: bout.id, at: now });
    }

    const ringAlert = fan.ringAlerts.get(bout.id);
    if (bout.status === 'called' || !(fan.wants('ring') || fan.wants('schedule'))) return;
    if (Math.abs(start - (ringAlert?.planned ?? planned)) < 15 * MINUTE || now < start - lead) return;
    if (fan.driftsSpent.has(`${bout.id} ${planned}`)) return;
    fan.driftsSpent.add(`${bout.id} ${planned}`);
    if (!ringAlert || now - ringAlert.at >= 10 * MINUTE)
      fan.expected.push({ type: 'schedule', about: bout.id, at: now, drift: true });
  }

  private boutChanged(was: ModelBout, is: ModelBout, now: number) {
    if (!was.pair || !is.pair) return;
    const moved = was.ring !== is.ring || plannedAt(was) !== plannedAt(is);
    const raised = {
      result: was.winnerId !== is.winnerId || (is.winnerId !== null && was.resultType !== is.resultType),
      schedule: isOpen(is) ? moved || was.status === 'cancelled' : is.status === 'cancelled' && isOpen(was),
    };
    for (const fan of this.fansOf(is.pair.filter((boxerId) => was.pair!.includes(boxerId))))
      for (const [type, happened] of Object.entries(raised))
        if (happened && fan.wants(type)) fan.expected.push({ type, about: is.id, at: now });
  }

  private fansOf(boxerIds: string[]) {
    return this.fans.filter((fan) => boxerIds.some((boxerId) => fan.follows.has(boxerId)));
  }
}
