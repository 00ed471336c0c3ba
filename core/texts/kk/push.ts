import type { KazakhTexts } from '../shape';

export const push: KazakhTexts['push'] = {};
