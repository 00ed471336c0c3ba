/**
 * Rebuilds frontend/assets/fonts: Inter cut down to the alphabets that names are entered in, and MaterialIcons
 * cut down to the icons in glyphs.json. Arguments name icons to add: `npx tsx scripts/subset-fonts.ts rocket`.
 */
import { readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

const require = createRequire(new URL('../frontend/', import.meta.url));
const subsetFont = require('subset-font') as (font: Buffer, text: string, options: object) => Promise<Buffer>;

const FONT_FOLDER = new URL('../frontend/assets/fonts/', import.meta.url);
const GLYPHS = new URL('../frontend/components/theme/glyphs.json', import.meta.url);
const VECTOR_ICONS = '@expo/vector-icons/build/vendor/react-native-vector-icons';

const ALPHABETS: [first: number, last: number][] = [
  [0x20, 0x7e],
  [0xa0, 0x24f], // Latin-1 and Latin Extended
  [0x2b9, 0x2bc], // The apostrophes of Uzbek and of transliterations
  [0x300, 0x30c],
  [0x400, 0x52f], // Cyrillic, with its supplement
  [0x2009, 0x2026],
];
const SIGNS = '\u202f‹›№₸←↑→↓−≈≤≥●✓';

async function writeSubset(source: string, text: string, name: string): Promise<void> {
  const font = await subsetFont(await readFile(require.resolve(source)), text, {
    targetFormat: 'sfnt',
    keepFeatures: ['kern', 'mark', 'ccmp', 'locl', 'tnum', 'calt'],
  });
  await writeFile(new URL(name, FONT_FOLDER), font);
  console.log(`${name}: ${Math.round(font.length / 1000)} kB`);
}

const letters = ALPHABETS.flatMap(([first, last]) =>
  Array.from({ length: last - first + 1 }, (_, index) => String.fromCodePoint(first + index)),
).join('');
for (const weight of ['400Regular', '600SemiBold', '700Bold']) {
  const source = `@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`;
  await writeSubset(source, letters + SIGNS, `Inter-${weight.slice(3)}.ttf`);
}

const allIcons = require(`${VECTOR_ICONS}/glyphmaps/MaterialIcons.json`) as Record<string, number>;
const names = [
  ...Object.keys(JSON.parse(await readFile(GLYPHS, 'utf8')) as object),
  ...process.argv.slice(2),
];
const glyphs: Record<string, number> = {};
for (const name of names.sort()) {
  if (!allIcons[name]) throw new Error(`MaterialIcons has no icon named "${name}".`);
  glyphs[name] = allIcons[name];
}
await writeFile(GLYPHS, `${JSON.stringify(glyphs, null, 2)}\n`);
await writeSubset(
  `${VECTOR_ICONS}/Fonts/MaterialIcons.ttf`,
  String.fromCodePoint(...Object.values(glyphs)),
  'Icons.ttf',
);
