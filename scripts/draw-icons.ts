/** Draws the app's icon, splash picture and favicon into frontend/assets: `npx tsx scripts/draw-icons.ts`. */
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { MARK_PATH, MARK_SIZE } from '../frontend/components/theme/mark';
import { PALETTES } from '../frontend/components/theme/palette';

interface Picture {
  pixels: number;
  /** The mark's share of the picture's width. */
  scale: number;
  ink?: string;
  /** The green ground's corner radius, as a share of its width. Without it there is no ground. */
  rounding?: number;
}

const PICTURES: Record<string, Picture> = {
  icon: { pixels: 1024, scale: 0.72, rounding: 0 },
  'icon-foreground': { pixels: 1024, scale: 0.5 },
  'notification-icon': { pixels: 96, scale: 1, ink: 'white' },
  splash: { pixels: 512, scale: 0.72, rounding: 0.28 },
  favicon: { pixels: 96, scale: 0.84, rounding: 0.24 },
};

for (const [name, { pixels, scale, rounding, ink = PALETTES.light.ink }] of Object.entries(PICTURES)) {
  const margin = (1 - scale) / 2;
  const ground =
    rounding === undefined
      ? ''
      : `<rect width="1" height="1" rx="${rounding}" fill="${PALETTES.light.brand}"/>`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 1 1">
    ${ground}
    <path d="${MARK_PATH}" fill="${ink}" transform="translate(${margin} ${margin}) scale(${scale / MARK_SIZE})"/>
  </svg>`;
  await sharp(Buffer.from(svg))
    .png({ palette: true })
    .toFile(fileURLToPath(new URL(`../frontend/assets/${name}.png`, import.meta.url)));
}
