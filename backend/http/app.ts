import { SERVER_TIME_HEADER } from '@boxing/core/vocabulary';
import swagger from '@fastify/swagger';
import Fastify from 'fastify';
import { jsonSchemaTransform, validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import type { ZodType } from 'zod';
import type { Parts } from '../context';
import type { Api } from './api';
import { compressReply } from './compression';
import { securityHeaders } from './headers';
import { loggerOptions } from './logging';
import { handleError } from './refusals';

const MAX_BODY_BYTES = 64 * 1024;
/** For a request to arrive whole: enough for a photo on a hall's mobile signal. */
const REQUEST_TIMEOUT_MS = 120_000;

/** Fastify with what every route shares: validation, refusals, headers and the OpenAPI description. */
export async function createApi({ settings, clock }: Parts): Promise<Api> {
  const api = Fastify({
    logger: loggerOptions(settings.logLevel ?? 'warn'),
    trustProxy: settings.trustedProxies ?? false,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    // What has reached a closing server is answered, since a proxy does not repeat a write.
    return503OnClosing: false,
    frameworkErrors: handleError,
  }).withTypeProvider<ZodTypeProvider>();
  api.setValidatorCompiler(validatorCompiler);
  // Parsing drops whatever the schema does not name, three times as fast as the provider's own encoding.
  api.setSerializerCompiler<ZodType>(
    ({ schema }) =>
      (reply) =>
        JSON.stringify(schema.parse(reply)),
  );
  api.setErrorHandler(handleError);

  // Many clients name JSON as the type of every request, a DELETE with no body included.
  const parseJson = api.getDefaultJsonParser('error', 'error');
  api.removeAllContentTypeParsers();
  api.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null, undefined) : parseJson(request, body, done),
  );

  const headers = { ...securityHeaders(settings.publicUrl), 'cache-control': 'no-store' };
  api.addHook('onRequest', (_request, reply, done) => {
    reply.headers(headers).header(SERVER_TIME_HEADER, new Date(clock.now()).toISOString());
    done();
  });
  api.addHook('onSend', compressReply);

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
