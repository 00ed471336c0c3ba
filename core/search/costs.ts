import { SOUNDS } from './sounds';

/** The cost of a slip of the finger. What Kazakh, Russian and passports usually write differently costs less. */
export const TYPO = 10;
export const TRANSPOSITION = 8;
export const FEMININE_ENDING = 2;

const SWAPS: [cost: number, pairs: string][] = [
  [1, 'iy'],
  [2, 'kh ou'],
  [3, 'uy iu ck cs'],
  [4, 'ei eo ae bp uv fv gh gk cC'],
  [5, 'ao ey ay dt sz sS CS mn fp'],
  [6, 'ai jz ij jS jC gj bv oy'],
  [7, 'au eu io'],
];
const GAPS: [cost: number, sounds: string][] = [
  [3, 'iy'],
  [6, 'aeouh'],
  [7, 'v'],
];

export const SIZE = SOUNDS.length;
export const swapCosts = new Uint8Array(SIZE * SIZE).map((_, cell) => (cell % (SIZE + 1) === 0 ? 0 : TYPO));
export const gapCosts = new Uint8Array(SIZE).fill(TYPO);

export function encode(sounds: string): number[] {
  return [...sounds].map((sound) => SOUNDS.indexOf(sound));
}

for (const [cost, pairs] of SWAPS) {
  for (const pair of pairs.split(' ')) {
    const [a, b] = encode(pair) as [number, number];
    swapCosts[a * SIZE + b] = swapCosts[b * SIZE + a] = cost;
  }
}
for (const [cost, sounds] of GAPS) for (const sound of encode(sounds)) gapCosts[sound] = cost;

/** For each amount up to a typo's, the sounds that cost no more, a bit for each. */
function soundsWithin(costs: Uint8Array): number[] {
  return Array.from({ length: TYPO + 1 }, (_, amount) =>
    costs.reduce((sounds, cost, sound) => (cost <= amount ? sounds | (1 << sound) : sounds), 0),
  );
}

export const GAPS_WITHIN = soundsWithin(gapCosts);
export const SWAPS_WITHIN = [...SOUNDS].map((_, sound) =>
  soundsWithin(swapCosts.subarray(sound * SIZE, (sound + 1) * SIZE)),
);
