import type { KazakhTexts } from '../shape';

export const webCard: KazakhTexts['webCard'] = {};
