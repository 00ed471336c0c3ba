import type { KazakhTexts } from '../shape';

export const coach: KazakhTexts['coach'] = {};
