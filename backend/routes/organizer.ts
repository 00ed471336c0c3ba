import { found } from '@boxing/core/refusal';
import { id, idParams } from '@boxing/core/schemas/fields';
import { documentReportSchema, storedDocumentSchema } from '@boxing/core/schemas/organizer';
import { numberedDocumentSchema } from '@boxing/core/schemas/sheets';
import { removeBout, removeCategory, removeEntry } from '@boxing/core/tournament/edits';
import { z } from 'zod';
import type { Context } from '../context';
import { organizerScope } from '../http/access';
import { DONE, doneSchema, type Api } from '../http/api';
import { storedDocument } from '../resources/document';
import { putDocument } from '../services/documents';
import { editTournament, removeTournament } from '../services/tournaments';

const MAX_DOCUMENT_BYTES = 16 * 1024 * 1024;

export function organizerRoutes(root: Api, context: Context): void {
  const { catalog } = context;
  const removal = (summary: string) => ({ summary, params: idParams, response: { 200: doneSchema } });

  organizerScope(root, context, (api) => {
    api.put(
      '/api/organizer/tournaments/:id',
      {
        bodyLimit: MAX_DOCUMENT_BYTES,
        schema: {
          summary: 'Create a tournament, or merge changes into it',
          params: idParams,
          querystring: z.object({ dryRun: z.stringbool().optional() }),
          body: numberedDocumentSchema,
          response: { 200: documentReportSchema },
        },
      },
      ({ params, body, query }) => putDocument(context, params.id, body, query.dryRun),
    );

    api.get(
      '/api/organizer/tournaments/:id',
      {
        schema: {
          summary: 'The tournament as it now stands',
          params: idParams,
          response: { 200: storedDocumentSchema },
        },
      },
      ({ params }) => storedDocument(catalog, found(catalog.views.get(params.id), 'tournament')),
    );

    api.delete(
      '/api/organizer/tournaments/:id',
      { schema: removal('Remove a tournament') },
      async ({ params }) => {
        await removeTournament(context, params.id);
        return DONE;
      },
    );

    api.delete(
      '/api/organizer/categories/:id',
      { schema: removal('Remove a category and its bouts') },
      async ({ params }) => {
        await editTournament(
          context,
          () => found(catalog.viewOfCategory(params.id), 'category'),
          (state) => removeCategory(state, params.id),
        );
        return DONE;
      },
    );

    api.delete(
      '/api/organizer/bouts/:id',
      { schema: removal('Take a bout off the schedule') },
      async ({ params }) => {
        await editTournament(
          context,
          () => found(catalog.viewOfBout(params.id), 'bout'),
          (state) => removeBout(state, params.id),
        );
        return DONE;
      },
    );

    api.delete(
      '/api/organizer/tournaments/:id/entries/:boxerId',
      { schema: { ...removal('Remove an entry'), params: z.object({ id, boxerId: id }) } },
      async ({ params }) => {
        await editTournament(
          context,
          () => found(catalog.views.get(params.id), 'tournament'),
          (state) => removeEntry(state, params.boxerId),
        );
        return DONE;
      },
    );
  });
}
