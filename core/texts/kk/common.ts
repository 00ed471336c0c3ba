import type { KazakhTexts } from '../shape';

export const common: KazakhTexts['common'] = {};
