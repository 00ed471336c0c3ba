import { SERVER_TIME_HEADER } from '@boxing/core/vocabulary';
import swagger from '@fastify/swagger';
import Fastify from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import type { Parts } from '../context';
import type { Api } from './api';
import { loggerOptions } from './logging';
import { handleError } from './refusals';

const MAX_BODY_BYTES = 64 * 1024;

/** Fastify with what every route shares: validation, refusals, headers and the OpenAPI description. */
export async function createApi({ settings, clock }: Parts): Promise<Api> {
  const api = Fastify({
    logger: loggerOptions(settings.logLevel ?? 'warn'),
    trustProxy: settings.trustedProxies ?? false,
    bodyLimit: MAX_BODY_BYTES,
    frameworkErrors: handleError,
  }).withTypeProvider<ZodTypeProvider>();
  api.setValidatorCompiler(validatorCompiler);
  api.setSerializerCompiler(serializerCompiler);
  api.setErrorHandler(handleError);

  // Many clients name JSON as the type of every request, a DELETE with no body included.
  const parseJson = api.getDefaultJsonParser('error', 'error');
  api.removeAllContentTypeParsers();
  api.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null, undefined) : parseJson(request, body, done),
  );

  api.addHook('onRequest', (_request, reply, done) => {
    reply.headers({ [SERVER_TIME_HEADER]: new Date(clock.now()).toISOString(), 'cache-control': 'no-store' });
    done();
  });

  await api.register(swagger, {
    openapi: {
      info: { title: 'Boxing Tournament API', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  api.get('/api/openapi.json', { schema: { hide: true } }, () => api.swagger());
  return api;
}
