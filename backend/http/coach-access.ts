import { Refusal } from '@boxing/core/refusal';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../context';
import { isApprovedCoach } from '../services/account';
import { callerOf, guardedScope } from './access';
import type { Api } from './api';

export interface Coach {
  id: string;
  clubId: string;
}

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on the routes of a `coachScope`. */
    coach: Coach;
  }
}

/** The approval is looked up on every request, so taking it back works at once. */
export async function coachOf(context: Context, request: FastifyRequest): Promise<Coach> {
  const { user } = await callerOf(context, request);
  if (user.role !== 'coach') throw new Refusal('forbidden', 'Only a coach may do this.');
  if (!(await isApprovedCoach(context.db, user)))
    throw new Refusal('coach_not_approved', 'The organizer has not approved this coach for the club.');
  return { id: user.id, clubId: user.clubId! };
}

export function coachScope(api: Api, context: Context, routes: (scope: Api) => void): void {
  guardedScope(
    api,
    'coach',
    async (request) => void (request.coach = await coachOf(context, request)),
    routes,
  );
}
