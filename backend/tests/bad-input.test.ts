import { request } from 'node:http';
import { lines, tournamentOf } from '@boxing/core/tests/support/tournaments';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import {
  AWKWARD,
  BAD_BODIES,
  BAD_IDS,
  BAD_QUERIES,
  exampleOf,
  NEVER_VALID,
  spoilt,
} from './support/bad-input';
import { ORGANIZER_KEY, startSite, type Site } from './support/site';

const { id, ...DOCUMENT } = tournamentOf('t', [lines('b', 4)], { status: 'upcoming' });
/** Sound values, so that the one bad value in a request is what the route has to deal with. */
const KNOWN = {
  ...{
    phone: '+77019999999',
    code: '123456',
    boxerId: 'b1',
    clubId: 'barys',
    tournamentId: 't',
    categoryId: 't-k1',
  },
  ...{ birthDate: '2012-03-05', day: '2027-03-12', plannedTime: '10:00', winnerId: null, resultType: null },
  ...{ declaredWeightKg: 45, weighedKg: 45, heightCm: 150, q: 'Ким' },
};
const IDS = { tournaments: 't', categories: 't-k1', bouts: 't-k1-r1p0', clubs: 'barys' };

let site: Site, routes;
const tokens = { 'a guest': undefined, 'the organizer': ORGANIZER_KEY };

beforeAll(async () => {
  site = await startSite();
  await site.publish({ id, ...DOCUMENT });
  const coach = await site.signIn();
  await coach.ok.put('/me/role', { role: 'coach', clubId: 'barys' });
  await site.organizer.ok.put('/organizer/coaches', { phone: coach.phone, clubId: 'barys', approved: true });
  Object.assign(tokens, { 'an approved coach': coach.token, 'a user': (await site.signIn()).token });

  const { paths } = await site.guest.ok.get('/openapi.json');
  routes = Object.entries(paths)
    .filter(([path]) => !path.includes('stand-in'))
    .flatMap(([path, methods]) =>
      Object.entries(methods).map(([method, { parameters = [], requestBody }]) => ({
        method: method.toUpperCase(),
        path,
        parameters,
        schema: requestBody?.content['application/json'].schema,
      })),
    );
});
afterAll(() => site.close());

/** The route's address with sound parameters, but for those given. */
function addressOf({ path, parameters }, given = {}) {
  const sound = (name, subject = '') =>
    given[name] ?? encodeURIComponent(KNOWN[name] ?? IDS[subject] ?? 'b1');
  const query = parameters.filter(
    ({ in: place, name, required }) => place === 'query' && (required || name in given),
  );
  const filled = path.replace(/(?<=\/([^/]*)\/)\{(\w+)\}/g, (_, subject, name) => sound(name, subject));
  return `${filled}?${query.map(({ name }) => `${name}=${sound(name)}`).join('&')}`;
}

/** Sends the path as it is written, and gives the status as soon as it comes. */
function statusOf(token, method, path, body?, headers = {}) {
  return new Promise<number>((resolve, reject) => {
    const sending = request(site.url, {
      ...{ method, path },
      // The server closes the connection after an oversized address, without saying so.
      agent: false,
      headers: {
        ...(body && { 'content-type': 'application/json', 'content-length': Buffer.byteLength(body) }),
        ...(token && { authorization: `Bearer ${token}` }),
        ...headers,
      },
    });
    sending.on('error', reject).on('response', (response) => {
      resolve(response.statusCode!);
      if (path.includes('events') || 'content-length' in headers) sending.destroy();
      else response.resume();
    });
    sending.end(body);
  });
}

test('the description lists the routes of every audience', () => {
  expect(routes.map(({ path }) => path)).toEqual(
    expect.arrayContaining([
      '/api/boxers',
      '/api/follows',
      '/api/roster/{id}/photos',
      '/api/organizer/coaches',
    ]),
  );
});

describe.each(['a guest', 'a user', 'an approved coach', 'the organizer'])('from %s', (who) => {
  /** Runs `probe` on every route, and expects each of its requests to be refused, or at least not to fail. */
  async function walk(probe) {
    const wrong = [];
    for (const route of routes)
      for (const { what, path = addressOf(route), body, headers, mayPass } of probe(route)) {
        const status = await statusOf(tokens[who], route.method, path, body, headers);
        if (status >= 500 || (status < 400 && !mayPass))
          wrong.push(`${route.method} ${route.path} ${what}: ${status}`);
        // The caller is refused before the input is looked at.
        if (status === 401 || status === 403) break;
      }
    expect(wrong).toEqual([]);
  }
  const short = (value) => JSON.stringify(value).slice(0, 30);

  test('every route refuses a malformed id, and fails on no query', () =>
    walk(function* (route) {
      for (const { name, in: place } of route.parameters)
        for (const value of place === 'path' ? BAD_IDS : [...BAD_QUERIES, `a&${name}=b`])
          yield {
            what: `${name}=${short(value)}`,
            path: addressOf(route, { [name]: value }),
            mayPass: place === 'query',
          };
    }));

  test('every route refuses an oversized address or body, without waiting for the body', () =>
    walk(function* (route) {
      yield {
        what: 'long address',
        path: `${addressOf(route)}&${'x'.repeat(20_000)}`,
      };
      if (route.method !== 'GET')
        yield { what: 'large body', body: '{', headers: { 'content-length': 17 * 2 ** 20 } };
    }));

  test('every route that takes a body refuses a malformed one', () =>
    walk(function* ({ schema }) {
      for (const [type, body] of schema ? BAD_BODIES : [])
        yield { what: `${type} ${short(body)}`, body, headers: { 'content-type': type } };
    }));

  test('every field refuses an impossible value, and fails on no awkward one', { timeout: 180_000 }, () =>
    walk(function* ({ path, schema }) {
      if (!schema) return;
      const sound = path === '/api/organizer/tournaments/{id}' ? DOCUMENT : exampleOf(schema, KNOWN);
      for (const value of [...NEVER_VALID, ...AWKWARD])
        for (const [place, body] of spoilt(sound, value))
          yield {
            what: `${place}=${short(value)}`,
            body: JSON.stringify(body),
            mayPass: AWKWARD.includes(value),
          };
    }),
  );
});
