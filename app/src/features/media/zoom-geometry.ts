export interface Size {
  width: number;
  height: number;
}

export type Zoom = {
  scale: number;
  /** Offset of the picture's centre from the viewport's centre. */
  x: number;
  y: number;
};

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };
const MAX_SCALE = 8;

/** The size at which `picture` is drawn when it is contained in `viewport`. */
export function getFittedSize(picture: Partial<Size> | undefined, viewport: Size): Size {
  if (!picture?.width || !picture.height) return viewport;
  const scale = Math.min(viewport.width / picture.width, viewport.height / picture.height);
  return { width: picture.width * scale, height: picture.height * scale };
}

/** Multiplies the scale by `factor`, keeping the picture still under `focus`, a viewport point. */
export function scaleZoom(
  zoom: Zoom,
  factor: number,
  focus: { x: number; y: number },
  viewport: Size,
): Zoom {
  'worklet';
  const scale = Math.min(MAX_SCALE, Math.max(1, zoom.scale * factor));
  const focusX = focus.x - viewport.width / 2;
  const focusY = focus.y - viewport.height / 2;
  return {
    scale,
    x: focusX + ((zoom.x - focusX) * scale) / zoom.scale,
    y: focusY + ((zoom.y - focusY) * scale) / zoom.scale,
  };
}

/** Limits the offset, so that no edge of the picture moves inside the viewport. */
export function constrainZoom({ scale, x, y }: Zoom, fittedSize: Size, viewport: Size): Zoom {
  'worklet';
  const maxX = Math.max(0, (fittedSize.width * scale - viewport.width) / 2);
  const maxY = Math.max(0, (fittedSize.height * scale - viewport.height) / 2);
  return { scale, x: Math.min(maxX, Math.max(-maxX, x)), y: Math.min(maxY, Math.max(-maxY, y)) };
}
