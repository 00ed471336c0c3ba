import { invalidFields, Refusal, REFUSAL_STATUS } from '@boxing/core/refusal';
import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

function refusalOf(error: FastifyError): Refusal | undefined {
  if (error instanceof Refusal) return error;
  if (error.validationContext === 'params') return new Refusal('not_found', 'No such id.');
  if (error.validation)
    return invalidFields(
      error.validation.map(({ instancePath, message = 'invalid' }) => [
        instancePath.slice(1).replaceAll('/', '.'),
        message,
      ]),
    );
  const status = error.statusCode ?? 500;
  if (status === 413) return new Refusal('too_large', error.message);
  if (status === 415) return new Refusal('unsupported_type', error.message);
  return status < 500 ? new Refusal('malformed', error.message) : undefined;
}

export function sendRefusal(reply: FastifyReply, { body }: Refusal): FastifyReply {
  if (body.retryAfterSeconds !== undefined) reply.header('retry-after', body.retryAfterSeconds);
  return reply.code(REFUSAL_STATUS[body.code]).send(body);
}

export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  const refusal = refusalOf(error);
  if (refusal) return sendRefusal(reply, refusal);
  request.log.error({ err: error }, 'A request failed.');
  return sendRefusal(
    reply,
    error instanceof DrizzleQueryError
      ? new Refusal('unavailable', 'The database could not answer. Try again.')
      : new Refusal('internal', 'The server failed.'),
  );
}
