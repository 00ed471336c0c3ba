import type { KazakhTexts } from '../shape';

export const alerts: KazakhTexts['alerts'] = {};
