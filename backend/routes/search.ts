import type { Context } from '../context';
import type { Api } from '../http/api';

export const searchRoutes: (api: Api, context: Context) => void = () => {};
