import type { KazakhTexts } from '../shape';

export const search: KazakhTexts['search'] = {};
