import type { KazakhTexts } from '../shape';

export const tournament: KazakhTexts['tournament'] = {};
