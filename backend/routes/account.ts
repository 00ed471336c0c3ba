import {
  codeRequestSchema,
  codeSentSchema,
  deviceSchema,
  followListSchema,
  followSchema,
  meSchema,
  preferencesPatchSchema,
  signedInSchema,
  verifySchema,
} from '@boxing/core/schemas/account';
import type { FastifyReply } from 'fastify';
import type { Context } from '../context';
import { signedInScope } from '../http/access';
import { DONE, doneSchema, type Api } from '../http/api';
import { JSON_TYPE } from '../http/encoded';
import { jsonWithBoxers } from '../resources/kept-boxers';
import { deleteAccount, describeUser, savePreferences, savePushToken, signOut } from '../services/account';
import { follow, followedBoxers, listFollows, unfollow } from '../services/follows';
import { sendCode, verifyCode } from '../services/sign-in';

export function signInRoutes(api: Api, context: Context): void {
  api.post(
    '/api/auth/code',
    {
      schema: { summary: 'Send a sign-in code', body: codeRequestSchema, response: { 200: codeSentSchema } },
    },
    ({ body, ip }) => sendCode(context, { ...body, address: ip }),
  );

  api.post(
    '/api/auth/verify',
    {
      schema: {
        summary: 'Trade the code for a token',
        body: verifySchema,
        response: { 200: signedInSchema },
      },
    },
    async ({ body, ip }) => {
      const { token, user } = await verifyCode(context, { ...body, address: ip }, body.code);
      return { token, me: await describeUser(context, user) };
    },
  );
}

export function accountRoutes(root: Api, context: Context): void {
  signedInScope(root, context, (api) => {
    const [me, done, list] = [{ 200: meSchema }, { 200: doneSchema }, { 200: followListSchema }];

    api.get('/api/me', { schema: { summary: 'The account', response: me } }, ({ caller }) =>
      describeUser(context, caller.user),
    );

    api.patch(
      '/api/me',
      { schema: { summary: 'Change preferences', body: preferencesPatchSchema, response: me } },
      async ({ caller, body }) => describeUser(context, await savePreferences(context, caller.user, body)),
    );

    api.put(
      '/api/me/device',
      { schema: { summary: "Store this device's push token", body: deviceSchema, response: done } },
      async ({ caller, body }) => {
        await savePushToken(context, caller.tokenHash, body.pushToken);
        return DONE;
      },
    );

    api.post(
      '/api/auth/sign-out',
      { schema: { summary: 'Sign this device out', response: done } },
      async ({ caller }) => {
        await signOut(context, caller.user, caller.tokenHash);
        return DONE;
      },
    );

    api.delete(
      '/api/me',
      { schema: { summary: 'Delete the account', response: done } },
      async ({ caller }) => {
        await deleteAccount(context, caller.user);
        return DONE;
      },
    );

    api.get(
      '/api/follows',
      { schema: { summary: 'Followed boxers and where they stand', response: list } },
      async ({ caller }, reply: FastifyReply) => {
        // Every open Following screen asks after every bout, so the rows come ready encoded.
        const follows = (await followedBoxers(context, caller.user.id)).map(({ id }) => id);
        return reply.type(JSON_TYPE).send(jsonWithBoxers(context.catalog, context.clock.now(), { follows }));
      },
    );

    api.post(
      '/api/follows',
      { schema: { summary: 'Follow a boxer', body: followSchema, response: list } },
      async ({ caller, body }) => {
        await context.db.transaction((tx) => follow(context, tx, caller.user.id, [body.boxerId]));
        return { follows: await listFollows(context, caller.user.id) };
      },
    );

    api.delete(
      '/api/follows/:boxerId',
      { schema: { summary: 'Stop following', params: followSchema, response: list } },
      async ({ caller, params }) => {
        await unfollow(context, caller.user.id, params.boxerId);
        return { follows: await listFollows(context, caller.user.id) };
      },
    );
  });
}
