import sharp, { type Sharp, type SharpOptions } from 'sharp';

// Each file is read once, and several files are decoded in parallel.
sharp.cache(false);
sharp.concurrency(1);
// An SVG that is loaded by path can embed the files beside it.
sharp.block({ operation: ['VipsForeignLoadSvgFile'] });

/** Opens a picture upright. A truncated one decodes as far as it goes. */
export function openImage(input: string | Uint8Array, options: SharpOptions = {}): Sharp {
  return sharp(input, { autoOrient: true, failOn: 'none', ...options });
}
