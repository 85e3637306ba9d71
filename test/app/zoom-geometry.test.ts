import {
  constrainZoom,
  getFittedSize,
  NO_ZOOM,
  scaleZoom,
} from '@tuckloft/app/src/features/media/zoom-geometry';
import { expect, it } from 'vitest';

const VIEWPORT = { width: 400, height: 800 };

it('keeps the touched point of the picture under the finger while zooming', () => {
  expect(scaleZoom(NO_ZOOM, 2, { x: 0, y: 400 }, VIEWPORT)).toEqual({ scale: 2, x: 200, y: 0 });
});

it('pans only along an axis on which the zoomed picture overflows, and only to its edge', () => {
  const fittedSize = getFittedSize({ width: 4000, height: 3000 }, VIEWPORT);
  expect(constrainZoom({ scale: 2, x: 900, y: 900 }, fittedSize, VIEWPORT)).toEqual({
    scale: 2,
    x: 200,
    y: 0,
  });
});
