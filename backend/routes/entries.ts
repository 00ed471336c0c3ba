import { followListSchema } from '@boxing/core/schemas/account';
import { entryBatchSchema } from '@boxing/core/schemas/club';
import {
  clubEntrantsSchema,
  clubEntryListSchema,
  clubResultsSchema,
} from '@boxing/core/schemas/club-progress';
import { id } from '@boxing/core/schemas/fields';
import { z } from 'zod';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { coachScope, type Coach } from '../http/coach-access';
import { clubEntrants, clubEntries, clubResults } from '../resources/club';
import { submitEntries, withdrawEntry } from '../services/entries';
import { follow, listFollows } from '../services/follows';

export function entryRoutes(root: Api, context: Context): void {
  const { db, catalog, clock } = context;
  const response = { 200: clubEntryListSchema };
  const entriesOf = (coach: Coach) => ({ entries: clubEntries(catalog, coach.clubId, clock.now()) });

  coachScope(root, context, (api) => {
    api.get('/api/entries', { schema: { summary: "The club's entries", response } }, ({ coach }) =>
      entriesOf(coach),
    );

    api.post(
      '/api/entries',
      { schema: { summary: 'Enter athletes: all of them or none', body: entryBatchSchema, response } },
      async ({ coach, body }) => {
        await submitEntries(context, coach, body);
        return entriesOf(coach);
      },
    );

    api.delete(
      '/api/entries/:tournamentId/:boxerId',
      {
        schema: {
          summary: 'Withdraw an entry',
          params: z.object({ tournamentId: id, boxerId: id }),
          response,
        },
      },
      async ({ coach, params }) => {
        await withdrawEntry(context, coach, params.tournamentId, params.boxerId);
        return entriesOf(coach);
      },
    );

    api.get(
      '/api/club/entrants',
      {
        schema: {
          summary: "The club's entrants and their next bouts",
          response: { 200: clubEntrantsSchema },
        },
      },
      ({ coach }) => ({ entrants: clubEntrants(catalog, coach.clubId, clock.now()) }),
    );

    api.get(
      '/api/club/results',
      { schema: { summary: "The club's medals and results", response: { 200: clubResultsSchema } } },
      ({ coach }) => clubResults(catalog, coach.clubId, clock.now()),
    );

    api.post(
      '/api/club/follows',
      { schema: { summary: "Follow all of the club's entrants", response: { 200: followListSchema } } },
      async ({ coach }) => {
        const boxerIds = clubEntrants(catalog, coach.clubId, clock.now()).map((boxer) => boxer.id);
        await db.transaction((tx) => follow(context, tx, coach.id, boxerIds));
        return { follows: await listFollows(context, coach.id) };
      },
    );
  });
}
