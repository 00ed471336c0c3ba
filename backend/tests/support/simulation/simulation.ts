import { toldStart } from '@boxing/core/alerts/due';
import { UNFORESEEN } from '@boxing/core/estimate';
import { at, FIRST_DAY } from '@boxing/core/tests/support/tournaments';
import { addDays, MINUTE } from '@boxing/core/time';
import { ownTime } from '@boxing/core/tournament/bouts';
import { ALERT_TYPES } from '@boxing/core/vocabulary';
import type { Engine } from '../../../database/engine';
import { clientOf, startSite, type Site } from '../site';
import { isOpen, Model, type ModelBout } from './model';
import { Fan, Oracle } from './oracle';
import { hallClock, luckOf, planOf, TIMED_RING, type Plan } from './plan';
import { HABITS, Ring, type Hall } from './ring';

export interface Size {
  seed: number;
  boxers: number;
  days: number;
  rings: number;
  restartsPerDay: number;
}

/** A tournament run minute by minute against the real server, over HTTP, with the oracle looking on. */
export class Simulation implements Hall {
  readonly luck;
  readonly model;
  readonly oracle;
  readonly trueStarts = new Map<string, number>();
  readonly outOfTurn = new Set<string>();
  readonly counts = {
    writes: 0,
    breaks: 0,
    reorderings: 0,
    withdrawals: 0,
    repeats: 0,
    moves: 0,
    corrections: 0,
    refollows: 0,
    restarts: 0,
  };
  private readonly plan: Plan;
  private readonly tokens = new Map<Fan, string>();
  private site!: Site;
  private now = Date.parse(at('06:00'));

  constructor(
    private readonly engine: Engine,
    private readonly size: Size,
  ) {
    this.luck = luckOf(size.seed);
    this.plan = planOf(this.luck, size);
    this.model = new Model(this.plan);
    this.oracle = new Oracle(this.model, (boutId) => {
      const view = this.site.context.catalog.views.get('t')!;
      const bout = view.awaited(view.bout(boutId)!, this.now);
      const { waiting } = view.order.queueAt(view.order.ringDayOf(bout)!, this.now);
      const planned = ownTime(bout);
      return {
        ...(waiting.find(({ turn }) => turn.bout.id === boutId) ?? UNFORESEEN),
        planned: planned === null ? null : Date.parse(planned),
        start: toldStart(bout),
      };
    });
  }

  /** Gives each fan with the alerts that the server really recorded. */
  async run() {
    await this.start();
    for (const category of this.plan.categories) category.published = false;
    await this.site.publish(this.plan);
    await this.gatherFans();
    for (const category of this.plan.categories) category.published = true;
    await this.publish();
    // A redraw that leaves the byes where they are, since the plan lists its bouts by them.
    const redrawn = this.plan.categories[0]!;
    const drawn = redrawn.draw.filter(Boolean);
    redrawn.draw = redrawn.draw.map((line) => line && drawn.pop()!);
    await this.publish();
    for (let day = 0; day < this.size.days; day++) await this.runDay(day);

    const received = new Map<
      Fan,
      { type: string; boutId: string | null; categoryId: string; sentAt: string }[]
    >();
    for (const fan of this.oracle.fans)
      received.set(fan, (await this.clientOf(fan).get('/notifications')).notifications);
    await this.site.close();
    return received;
  }

  async patch(bout: ModelBout, changes: Partial<ModelBout>) {
    const send = () => this.site.organizer.patch(`/organizer/bouts/${bout.id}`, changes);
    const { status, body } = await send();
    if (status === 409) return false;
    if (status !== 200) throw new Error(`Bout ${bout.id}: ${JSON.stringify(body)}`);
    this.counts.writes += 1;
    if (bout.status === 'finished') this.counts.corrections += 1;
    const category = this.model.categories.find(({ id }) => id === bout.categoryId)!;
    this.oracle.write(category, this.now, () => Object.assign(bout, changes));
    // A result also teaches the other rings' estimates, which a sweep notices seconds later.
    await this.site.alerts.runDue();
    this.oracle.look(this.now);
    if (this.luck.chance(0.1)) await send().then(() => (this.counts.repeats += 1));
    return true;
  }

  async announceBreak(ring: number, until: number) {
    await this.site.organizer.ok.put(`/organizer/tournaments/t/rings/${ring}/break`, {
      until: new Date(until),
    });
    this.oracle.look(this.now);
  }

  private async start() {
    this.site = await startSite({ engine: this.engine, now: new Date(this.now).toISOString() });
  }

  private clientOf(fan: Fan) {
    return clientOf(this.site.url, this.tokens.get(fan)).ok;
  }

  private async publish() {
    await this.site.publish(this.plan);
    this.plan.categories.forEach(({ draw, published }, index) => {
      const category = this.model.categories[index]!;
      this.oracle.write(category, this.now, () => Object.assign(category, { draw: [...draw], published }));
    });
    this.oracle.look(this.now);
  }

  /** A parent with the default settings for every boxer, and a quarter as many others who follow whom they like. */
  private async gatherFans() {
    const { luck, plan } = this;
    for (const [index, { id }] of plan.boxers.entries()) {
      await this.addFan({ leadMinutes: 30, alertTypes: [...ALERT_TYPES] }, [id]);
      if (index % 4 !== 0) continue;
      const alertTypes = ALERT_TYPES.filter(() => luck.chance(0.7));
      const boxerIds = [id, plan.boxers[index + 1]?.id ?? id, luck.pick(plan.boxers).id];
      await this.addFan({ leadMinutes: luck.pick([5, 15, 60, 120]), alertTypes }, boxerIds);
    }
  }

  private async addFan(preferences: Fan['preferences'], boxerIds: string[]) {
    const fan = new Fan(preferences);
    this.oracle.fans.push(fan);
    this.tokens.set(fan, (await this.site.signIn()).token);
    await this.clientOf(fan).patch('/me', preferences);
    for (const boxerId of boxerIds) await this.follow(fan, boxerId);
  }

  private async follow(fan: Fan, boxerId: string) {
    await this.clientOf(fan).post('/follows', { boxerId });
    fan.follows.add(boxerId);
    this.oracle.look(this.now);
  }

  private async runDay(index: number) {
    const { luck, size } = this;
    const day = addDays(FIRST_DAY, index);
    const opening = Date.parse(at('09:00', index));
    const rings = Array.from({ length: size.rings }, (_, ring) => {
      return new Ring(this, ring + 1, HABITS[(index * size.rings + ring) % HABITS.length]!, opening);
    });
    const today = () => this.model.bouts.filter((bout) => bout.day === day);
    const length = Math.max(...today().map(({ turn }) => turn)) - opening;
    const restarts = Array.from({ length: size.restartsPerDay }, () => opening + luck.between(0, length));

    this.now = opening - 121 * MINUTE;
    while (today().some((bout) => bout.pair && isOpen(bout)) && hallClock(this.now) < '23:50') {
      this.now += MINUTE;
      if (
        restarts.filter((instant) => instant <= this.now).length >
        this.counts.restarts - index * restarts.length
      ) {
        await this.site.close();
        this.now += luck.pick([0, 2, 8]) * MINUTE;
        await this.start();
        this.counts.restarts += 1;
      }
      await this.site.setClock(new Date(this.now).toISOString());
      this.oracle.look(this.now);
      for (const ring of rings) await ring.step(this.now, day);
      await this.meddle(today());
    }
  }

  /** A pair list's bout may go to the end of the other list. Any may be postponed to a time, on any ring. */
  private async move(bout: ModelBout, today: ModelBout[]) {
    // A new time on the row that carries a list's opening would move the whole session.
    if (bout.opens) return;
    const ring = Math.ceil(this.luck.between(0, this.size.rings));
    const joinsEnd = bout.plannedTime === null && ring !== bout.ring && ring !== TIMED_RING;
    const turn = joinsEnd
      ? Math.max(...today.filter((other) => other.ring === ring).map((other) => other.turn)) + 1
      : Math.max(this.now, bout.turn) + this.luck.pick([5, 25, 60]) * MINUTE;
    const time = joinsEnd ? {} : { plannedTime: hallClock(turn), postponed: true };
    if (await this.patch(bout, { ring, turn, ...time })) this.counts.moves += 1;
  }

  private async withdraw(bout: ModelBout, boxerId: string) {
    if (this.model.withdrawn.has(boxerId)) return;
    await this.site.organizer.ok.patch(`/organizer/tournaments/t/entries/${boxerId}`, {
      status: 'withdrawn',
    });
    this.oracle.withdraw(bout, boxerId, this.now);
    this.oracle.look(this.now);
    this.counts.withdrawals += 1;
  }

  /** What goes on around the rings: moves, withdrawals, the whole document sent again, and following anew. */
  private async meddle(bouts: ModelBout[]) {
    const { luck, counts } = this;
    const bout = luck.pick(bouts);
    const waits = bout.status === 'scheduled' && !this.trueStarts.has(bout.id);
    if (waits && luck.chance(0.06)) await this.move(bout, bouts);
    if (waits && bout.pair && luck.chance(0.02)) await this.withdraw(bout, luck.pick(bout.pair));
    if (luck.chance(0.01)) await this.publish().then(() => (counts.repeats += 1));
    if (luck.chance(0.05) && bout.pair) {
      const fan = luck.pick(this.oracle.fans.filter(({ preferences }) => preferences.leadMinutes !== 30));
      for (const boxerId of [luck.pick([...fan.follows]), bout.pair[0]]) {
        await this.clientOf(fan).delete(`/follows/${boxerId}`);
        await this.follow(fan, boxerId);
      }
      counts.refollows += 1;
    }
  }
}
