import type { KazakhTexts } from '../shape';

export const board: KazakhTexts['board'] = {};
