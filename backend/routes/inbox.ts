import { inboxSchema, markReadSchema } from '@boxing/core/schemas/account';
import type { Context } from '../context';
import { signedInScope } from '../http/access';
import type { Api } from '../http/api';
import { inboxOf, markRead, sendTestAlert } from '../services/alerts/inbox';

export function inboxRoutes(root: Api, context: Context): void {
  signedInScope(root, context, (api) => {
    const response = { 200: inboxSchema };

    api.get(
      '/api/notifications',
      { schema: { summary: 'The latest alerts, newest first', response } },
      ({ caller }) => inboxOf(context, caller.user.id),
    );

    api.post(
      '/api/notifications/read',
      { schema: { summary: 'Mark some or all alerts as read', body: markReadSchema.nullish(), response } },
      async ({ caller, body }) => {
        await markRead(context, caller.user.id, body?.ids);
        return inboxOf(context, caller.user.id);
      },
    );

    api.post(
      '/api/notifications/test',
      { schema: { summary: 'Send the user a test alert', response } },
      async ({ caller }) => {
        await sendTestAlert(context, caller.user);
        return inboxOf(context, caller.user.id);
      },
    );
  });
}
