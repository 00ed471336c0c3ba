import { tournamentOf } from '@boxing/core/tests/support/tournaments';
import type { Site } from './site';

export const ATHLETE = { surname: 'Серікова', name: 'Аружан', birthDate: '2012-03-12', sex: 'F' };

/** A tournament that takes entries: it starts a month after the fixtures' first day. */
export function upcomingTournament(id: string, draws: (string | null)[][] = []) {
  return { ...tournamentOf(id, draws, { startDate: '2027-04-12', endDate: '2027-04-14' }), bouts: [] };
}

export async function signInCoach(site: Site, clubId = 'barys', approved = true) {
  const coach = await site.signIn();
  await coach.ok.put('/me/role', { role: 'coach', clubId });
  await site.organizer.ok.put('/organizer/coaches', { phone: coach.phone, clubId, approved });
  return coach;
}

export async function signInStaff(site: Site, tournamentId: string) {
  const staff = await site.signIn();
  await site.organizer.ok.put('/organizer/staff', { phone: staff.phone, tournamentId, approved: true });
  return staff;
}

export function batchOf(tournamentId: string, ...boxerIds: string[]) {
  return {
    tournamentId,
    athletes: boxerIds.map((boxerId) => ({ boxerId, declaredWeightKg: 45, level: 'novice' })),
  };
}
