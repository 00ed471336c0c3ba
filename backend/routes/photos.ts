import { PHOTO_LIMITS } from '@boxing/core/club-limits';
import { found } from '@boxing/core/refusal';
import { photoUploadSchema, rosterBoxerSchema } from '@boxing/core/schemas/club';
import { id, idParams } from '@boxing/core/schemas/fields';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { coachOf, coachScope } from '../http/coach-access';
import { addPhoto, findPhoto, removePhoto } from '../services/photos';

/** Base64 spends four bytes on three, and the JSON around it a few more. */
const MAX_UPLOAD_BYTES = Math.ceil((PHOTO_LIMITS.megabytes * 2 ** 20 * 4) / 3) + 1024;

export function photoRoutes(root: Api, context: Context): void {
  const { catalog } = context;
  const response = { 200: rosterBoxerSchema };

  root.get(
    '/api/photos/:id',
    {
      schema: {
        summary: "A JPEG: a public boxer's for anybody, another's for the own club",
        params: idParams,
      },
    },
    async (request, reply) => {
      const { boxerId, jpeg } = await findPhoto(context, request.params.id);
      if (catalog.publicBoxer(boxerId)) {
        // Not for shared caches, which would go on serving a child's photo after its removal.
        reply.header('cache-control', 'private, max-age=86400');
      } else {
        const coach = await coachOf(context, request).catch(() => null);
        found(coach?.clubId === catalog.boxers.get(boxerId)!.clubId ? coach : null, 'photo');
      }
      return reply.type('image/jpeg').header('x-robots-tag', 'noindex').send(jpeg);
    },
  );

  coachScope(root, context, (api) => {
    api.post(
      '/api/roster/:id/photos',
      {
        bodyLimit: MAX_UPLOAD_BYTES,
        schema: { summary: 'Add a photo', params: idParams, body: photoUploadSchema, response },
      },
      ({ coach, params, body }) => addPhoto(context, coach, params.id, Buffer.from(body.image, 'base64')),
    );

    api.delete(
      '/api/roster/:id/photos/:photoId',
      { schema: { summary: 'Remove a photo', params: idParams.extend({ photoId: id }), response } },
      ({ coach, params }) => removePhoto(context, coach, params.id, params.photoId),
    );
  });
}
