import type { Context } from '../context';
import type { Api } from '../http/api';

export const clubRoutes: (api: Api, context: Context) => void = () => {};
