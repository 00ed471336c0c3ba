import type { Context } from '../context';
import type { Api } from '../http/api';

export const inboxRoutes: (api: Api, context: Context) => void = () => {};
