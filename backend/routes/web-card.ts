import type { Context } from '../context';
import type { Api } from '../http/api';

export const webCardRoutes: (api: Api, context: Context) => void = () => {};
