import type { KazakhTexts } from '../shape';

export const errors: KazakhTexts['errors'] = {};
