import type { KazakhTexts } from '../shape';

export const account: KazakhTexts['account'] = {};
