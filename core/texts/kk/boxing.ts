import type { KazakhTexts } from '../shape';

export const boxing: KazakhTexts['boxing'] = {};
