import { found, invalidFields, Refusal } from '../refusal';
import { withBreak } from '../ring/breaks';
import { placed } from '../ring/placing';
import { relisted } from '../ring/relisting';
import type { BoutPatch } from '../schemas/organizer';
import { hallDay } from '../time';
import { hasBegun } from './bouts';
import { findBout, placementProblems, withBout } from './edits';
import { allBouts, type BoutRecord, type TournamentState, type WriteMoment } from './records';

/** A summoned pair that is put off goes back to waiting, or it would stay next wherever it was put. */
function isPutOff(bout: BoutRecord, patch: BoutPatch, today: string): boolean {
  const { day = bout.day, ring = bout.ring, plannedTime = bout.plannedTime, place } = patch;
  if (patch.status || patch.winnerId) return false;
  if (bout.status === 'called') return place !== undefined || (day !== bout.day && (day ?? today) > today);
  const moved =
    bout.day !== null && (day !== bout.day || ring !== bout.ring || plannedTime !== bout.plannedTime);
  return bout.status === 'preparing' && (moved || (place ?? 1) > 1);
}

function outcomeAfter(
  bout: BoutRecord,
  patch: BoutPatch,
): Pick<BoutRecord, 'status' | 'winnerId' | 'resultType'> {
  const status = patch.status ?? (patch.winnerId ? 'finished' : bout.status);
  if (!bout.public && (status !== bout.status || patch.winnerId))
    throw new Refusal(
      'bout_hidden',
      `Bout ${bout.id} is not public: its category is unpublished, an earlier round is unfinished, or it has become a bye.`,
    );
  if (status !== 'finished') {
    const extra = (['winnerId', 'resultType'] as const).filter((key) => patch[key]);
    if (extra.length > 0) throw invalidFields(extra.map((key) => [key, 'Only a finished bout has one.']));
    return { status, winnerId: null, resultType: null };
  }
  const { winnerId = bout.winnerId, resultType = bout.resultType } = patch;
  if (winnerId !== bout.redBoxerId && winnerId !== bout.blueBoxerId)
    throw invalidFields([
      ['winnerId', `A finished bout needs a winner: ${bout.redBoxerId} or ${bout.blueBoxerId}.`],
    ]);
  return { status, winnerId, resultType };
}

function cornersAfter(bout: BoutRecord, { redCorner }: BoutPatch): Partial<BoutRecord> {
  if (redCorner === undefined || redCorner === bout.redBoxerId) return {};
  if (redCorner !== bout.blueBoxerId) throw invalidFields([['redCorner', 'This boxer is not in the pair.']]);
  return { redBoxerId: redCorner, blueBoxerId: bout.redBoxerId, swapped: !bout.swapped };
}

/** Scoring a reopened bout again is a correction, unless its ring has boxed on since it was reopened. */
function wasBoxedAnew(state: TournamentState, bout: BoutRecord): boolean {
  const finishedSince = (other: BoutRecord): boolean =>
    other.ring === bout.ring && other.status === 'finished' && other.finishedIn! > bout.version;
  return bout.status !== 'finished' && (bout.status === 'preparing' || allBouts(state).some(finishedSince));
}

function marksAfter(
  state: TournamentState,
  bout: BoutRecord,
  { status, repeatCall }: BoutPatch & Pick<BoutRecord, 'status'>,
  { now, revision }: WriteMoment,
): Partial<BoutRecord> {
  if (repeatCall && status !== 'called') throw invalidFields([['repeatCall', 'The bout is not called.']]);
  if (!hasBegun({ status })) return { calledAt: null, calledIn: null };
  if (status === 'called')
    return bout.status === 'called' && !repeatCall
      ? {}
      : { calledAt: now, calledIn: revision, finishedAt: null, finishedIn: null };
  return bout.finishedAt === null || wasBoxedAnew(state, bout)
    ? { finishedAt: now, finishedIn: revision }
    : {};
}

/** Calls, scores or moves one bout. It gives a draft for `settle`. */
export function patchBout(
  state: TournamentState,
  id: string,
  patch: BoutPatch,
  moment: WriteMoment,
): TournamentState {
  const bout = found(findBout(state, id), 'bout');
  if ((patch.ifVersion ?? bout.version) !== bout.version)
    throw new Refusal(
      'bout_changed',
      `Bout ${bout.id} has changed since version ${patch.ifVersion}. Read it again.`,
    );
  const problems = placementProblems(patch, state.tournament);
  if (problems.length > 0) throw invalidFields(problems);

  const putOff = isPutOff(bout, patch, hallDay(moment.now, state.tournament.utcOffset));
  const outcome = outcomeAfter(putOff ? { ...bout, status: 'scheduled' } : bout, patch);
  const { number, day, ring, plannedTime } = { ...bout, ...patch };
  const next: BoutRecord = {
    ...bout,
    ...{ number, day, ring, plannedTime },
    ...outcome,
    ...cornersAfter(bout, patch),
    ...marksAfter(state, bout, { ...patch, ...outcome }, moment),
  };
  let draft = relisted(state, withBout(state, next), { numbered: patch.number !== undefined });
  if (patch.place !== undefined) draft = placed(draft, next, patch.place, moment);
  const isNewCall = next.status === 'called' && next.calledIn !== bout.calledIn;
  return isNewCall && ring !== null ? withBreak(draft, ring, null, moment.now) : draft;
}
