import { applyDocument } from '../../document/apply';
import { withBreak } from '../../ring/breaks';
import { patchBout } from '../../tournament/patch-bout';
import { allBouts } from '../../tournament/records';
import { runOf } from '../../tournament/run';
import { settle } from '../../tournament/settle';
import { standingOf } from '../../tournament/standing';
import { TournamentView } from '../../tournament/view';
import { at } from './tournaments';

/** A secretary's desk with no server behind it: the same steps as a write, on one tournament in memory. */
export function deskOf({ id, ...first }) {
  const [clubs, boxers] = [new Map(), new Map()];
  let [state, lastSent, revision] = [undefined, {}, 0];
  const birthYear = (boxerId) => parseInt(boxers.get(boxerId).birthDate);
  const moment = () => ({
    birthYear,
    now: desk.now,
    revision: ++revision,
    slotId: (...slot) => `pair-${slot.join('-')}`,
  });
  const corner = (boxerId) => {
    const { surname, name, clubId } = boxers.get(boxerId);
    return { id: boxerId, surname, name, club: clubs.get(clubId) };
  };

  const desk = {
    now: Date.parse(at('09:00')),
    view: undefined as TournamentView,
    save(draft, when) {
      state = settle(draft, state, when);
      desk.view = new TournamentView(state, corner, birthYear, desk.view);
    },
    /** A view that has taken nothing over from an earlier one. */
    freshView: () => new TournamentView(state, corner, birthYear),
    put(document) {
      const when = moment();
      const known = {
        club: (key) => clubs.get(key),
        boxer: (key) => boxers.get(key),
        hasCategory: () => false,
        hasBout: () => false,
      };
      const applied = applyDocument(document, { id, state, lastSent, ...known }, when);
      for (const club of applied.clubs) clubs.set(club.id, club);
      for (const boxer of applied.boxers) boxers.set(boxer.id, boxer);
      desk.save(applied.draft, when);
      lastSent = applied.sent;
    },
    patch(boutId, patch) {
      const when = moment();
      desk.save(patchBout(state, boutId, patch, when), when);
    },
    pause: (ring, until) => desk.save(withBreak(state, ring, until && Date.parse(until), desk.now), moment()),
    score: (boutId, winnerId) => desk.patch(boutId, { status: 'finished', winnerId, resultType: 'points' }),
    records: () => allBouts(state),
    standing: (boxerId) => standingOf([runOf(desk.view, boxerId)], desk.now),
    setTime: (time, dayIndex = 0) => void (desk.now = Date.parse(at(time, dayIndex))),
  };
  desk.put(first);
  return desk;
}
