import type { KazakhTexts } from '../shape';

export const following: KazakhTexts['following'] = {};
