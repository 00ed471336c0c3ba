/** Invented people and bouts, in the shapes that the backend sends. */
import type { Me } from '@boxing/core/schemas/account';
import type {
  Bout,
  BoxerRow,
  Category,
  Corner,
  NextBout,
  RingQueue,
  Schedule,
  Standing,
  Tournament,
} from '@boxing/core/schemas/public';
import { queuesFrom } from '../../services/cacheUpgrade';

export const ALI: Corner = {
  id: 'b1',
  surname: 'Қасымов',
  name: 'Әли',
  club: { id: 'c1', name: 'Барыс', city: 'Шымкент' },
};
export const ARTEM: Corner = {
  id: 'b2',
  surname: 'Ким',
  name: 'Артём',
  club: { id: 'c2', name: 'Алау', city: 'Тараз' },
};
export const CATEGORY: Category = {
  id: 'k1',
  ageGroup: '2012–2013',
  sex: 'M',
  level: 'novice',
  weightClass: '-46',
};

export const aTournament = (changes: Partial<Tournament> = {}): Tournament => ({
  id: 't1',
  name: 'Кубок Шымкента',
  city: 'Шымкент',
  startDate: '2027-03-12',
  endDate: '2027-03-14',
  utcOffset: '+05:00',
  status: 'ongoing',
  rings: 2,
  ...changes,
});

export const aBout = (changes: Partial<Bout> = {}): Bout => ({
  id: 'x1',
  tournamentId: 't1',
  categoryId: CATEGORY.id,
  version: 1,
  round: 1,
  position: 0,
  stage: 1,
  number: 47,
  day: '2027-03-12',
  ring: 2,
  plannedAt: '2027-03-12T10:40:00+05:00',
  movedFrom: null,
  status: 'scheduled',
  redBoxerId: (changes.red ?? ALI).id,
  blueBoxerId: (changes.blue ?? ARTEM).id,
  winnerId: null,
  resultType: null,
  finishedAt: null,
  red: ALI,
  blue: ARTEM,
  category: CATEGORY,
  ...changes,
});

export const aNextBout = (changes: Partial<NextBout> = {}): NextBout => ({
  ...aBout(changes),
  estimatedAt: null,
  boutsAhead: 2,
  inRing: null,
  opponent: ARTEM,
  ...changes,
});

export const aStanding = (changes: Partial<Standing> = {}): Standing => ({
  state: 'scheduled',
  tournament: aTournament(),
  category: CATEGORY,
  place: null,
  nextBout: aNextBout(),
  lastBout: null,
  ...changes,
});

export const aBoxerRow = (changes: Partial<BoxerRow> = {}): BoxerRow => ({
  ...ALI,
  birthYear: 2012,
  sex: 'M',
  photoUrls: [],
  standing: aStanding(),
  ...changes,
});

export const aMe = (changes: Partial<Me> = {}): Me => ({
  id: 'u1',
  phone: '+77012345678',
  role: 'spectator',
  roleChosen: true,
  clubId: null,
  club: null,
  coachApproved: false,
  boxerId: null,
  staffTournamentIds: [],
  lang: 'ru',
  theme: 'system',
  leadMinutes: 30,
  alertTypes: ['ring', 'schedule', 'bracket', 'result'],
  messengerAlerts: false,
  messengerAvailable: false,
  ...changes,
});

export const aQueue = (changes: Partial<RingQueue> = {}): RingQueue => ({
  ...aSchedule([aBout()]).queues[0],
  ...changes,
});

export const aSchedule = (bouts: Bout[]): Schedule => ({ bouts, queues: queuesFrom(bouts, 0) });

export const aStandingsEvent = (changes = {}) => ({
  type: 'standings',
  tournamentId: 't1',
  boxers: [],
  queues: [],
  ...changes,
});
