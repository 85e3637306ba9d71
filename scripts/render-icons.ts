// Renders the app's icons from the mark. Run it after changing the mark or the accent colour.
import { fileURLToPath } from 'node:url';
import { MARK_PATHS } from '@tuckloft/app/src/artwork/mark-paths';
import { darkColors, lightColors } from '@tuckloft/app/src/theme/colors';
import sharp from 'sharp';

interface IconSpec {
  name: string;
  size: number;
  /** The mark's width as a fraction of the image's. */
  scale: number;
  color: string;
  background?: string;
}

const { accent, onAccent } = lightColors;

const ICON_SPECS: IconSpec[] = [
  { name: 'icon', size: 1024, scale: 0.68, color: onAccent, background: accent },
  // Android masks an adaptive icon down to a circle of 61% of its width.
  { name: 'adaptive-icon', size: 1024, scale: 0.48, color: onAccent },
  { name: 'notification-icon', size: 96, scale: 0.92, color: onAccent },
  { name: 'splash-light', size: 512, scale: 0.68, color: accent },
  { name: 'splash-dark', size: 512, scale: 0.68, color: darkColors.accent },
  { name: 'favicon', size: 96, scale: 0.8, color: onAccent, background: accent },
];

function createSvg({ size, scale, color }: IconSpec): string {
  const boxSize = 100 / scale;
  const origin = (100 - boxSize) / 2;
  const viewBox = [origin, origin, boxSize, boxSize].join(' ');
  const paths = MARK_PATHS.map((path) => `<path d="${path}" fill="${color}" fill-rule="evenodd"/>`);
  return `<svg width="${size}" height="${size}" viewBox="${viewBox}">${paths.join('')}</svg>`;
}

for (const spec of ICON_SPECS) {
  const { name, background } = spec;
  await sharp(Buffer.from(createSvg(spec)))
    .flatten(background ? { background } : false)
    .png({ compressionLevel: 9 })
    .toFile(fileURLToPath(new URL(`../app/assets/${name}.png`, import.meta.url)));
}
