import type { Bout } from '../schemas/public';
import type { Translate } from '../texts/translator';
import { hallDay, MINUTE } from '../time';
import { compareKnown, isOver } from '../tournament/bouts';
import { allBouts, type BoutRecord } from '../tournament/records';
import { expectedStart } from '../tournament/standing';
import type { TournamentView } from '../tournament/view';
import { DRIFT_MINUTES, LEAD_MINUTES } from '../vocabulary';
import { ringAndNumber } from '../wording/boxing';
import { aboutBout, type AlertDraft } from './draft';
import { boutText, ringAlertText, sentence, startText, type ExpectedBout } from './wording';

/** A drift alert is dropped when the ring alert went this recently, since that told the expected time. */
export const QUIET_AFTER_RING_ALERT = 10 * MINUTE;

/**
 * When a bout's ring alert is due: the lead time before the plan, or `now` once the pair has been summoned.
 * It may be in the past; `null` means that none is due or foreseen.
 */
export function ringAlertAt(
  bout: Pick<Bout, 'status' | 'plannedAt'>,
  leadMinutes: number,
  now: number,
): number | null {
  if (isOver(bout)) return null;
  if (bout.status !== 'scheduled') return now;
  return bout.plannedAt === null ? null : Date.parse(bout.plannedAt) - leadMinutes * MINUTE;
}

export function expectedBout(view: TournamentView, bout: Bout, now: number): ExpectedBout {
  return { ...bout, estimatedAt: view.outlook(bout, now).estimatedAt };
}

/** Which way the expected start has left the plan, if by enough to tell. */
export function driftOf(bout: ExpectedBout): 'late' | 'early' | null {
  const lateBy = bout.plannedAt === null ? 0 : expectedStart(bout)! - Date.parse(bout.plannedAt);
  return Math.abs(lateBy) < DRIFT_MINUTES * MINUTE ? null : lateBy > 0 ? 'late' : 'early';
}

/** A bout that was moved after its ring alert may be on time again; its drift alert is then a plain reminder. */
function driftText(t: Translate, bout: ExpectedBout, boxerId: string, now: number): string {
  const start = startText(t, bout, now);
  const drift = driftOf(bout);
  const news = drift ? t(`alerts.${drift}`, { start }) : start;
  return boutText(t, bout, boxerId, news, sentence(ringAndNumber(t, bout)));
}

function draftsOf(bout: ExpectedBout, slotId: string, boxerId: string, now: number): AlertDraft[] {
  const ringKey = `ring/${slotId}`;
  const plannedAt = bout.plannedAt === null ? null : Date.parse(bout.plannedAt);
  const shared = { ...aboutBout(bout, boxerId), plannedAt };
  const drafts: AlertDraft[] = [];
  const summonedAt = ringAlertAt(bout, 0, now);
  if (summonedAt !== null) {
    const text = (t: Translate): string => ringAlertText(t, bout, boxerId, now);
    drafts.push({ ...shared, type: 'ring', key: ringKey, leadsTo: summonedAt, text });
  }
  const expectedAt = expectedStart(bout);
  if (expectedAt !== null && bout.status !== 'called') {
    const text = (t: Translate): string => driftText(t, bout, boxerId, now);
    const key = `drift/${slotId}/${plannedAt}`;
    drafts.push({ ...shared, type: 'schedule', key, leadsTo: expectedAt, ringKey, text });
  }
  return drafts;
}

/**
 * The ring and drift alerts that may be due to somebody now, sorted by key. They follow from the tournament's
 * state and not from an event, so asking again after a restart or a new follow misses nothing.
 */
export function timedAlerts(
  view: TournamentView,
  now: number,
  among: BoutRecord[] = allBouts(view.state),
): AlertDraft[] {
  const { status, utcOffset } = view.state.tournament;
  if (status === 'finished') return [];
  const horizon = now + LEAD_MINUTES.max * MINUTE;
  const [today, lastDay] = [hallDay(now, utcOffset), hallDay(horizon, utcOffset)];

  return among
    .filter((record) => record.public && !isOver(record) && (record.day ?? today) >= today)
    .filter(({ status, day }) => status !== 'scheduled' || (day !== null && day <= lastDay))
    .flatMap((record) => {
      const bout = expectedBout(view, view.present(record), now);
      return [bout.redBoxerId, bout.blueBoxerId]
        .filter((boxerId) => bout.status === 'called' || !view.participants().get(boxerId)!.withdrawn)
        .flatMap((boxerId) => draftsOf(bout, record.slotId, boxerId, now));
    })
    .filter((draft) => draft.leadsTo! <= horizon)
    .sort((a, b) => compareKnown(a.key, b.key));
}
