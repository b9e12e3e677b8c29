export interface Size {
  width: number;
  height: number;
}

/** Measured from the centre of the viewport. */
export interface Point {
  x: number;
  y: number;
}

/** The photo's scale, and the position of its centre. */
export interface Zoom extends Point {
  scale: number;
}

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };
export const MAX_SCALE = 5;

const PHOTO_ASPECT_RATIO = 16 / 9;

/** The largest size at which the whole photo fits `viewport`. */
export const fitPhoto = (viewport: Size): Size => {
  'worklet';
  const width = Math.min(viewport.width, viewport.height * PHOTO_ASPECT_RATIO);
  return { width, height: width / PHOTO_ASPECT_RATIO };
};

const clampOffset = (
  offset: number,
  photoLength: number,
  viewportLength: number,
): number => {
  'worklet';
  const limit = Math.max(0, (photoLength - viewportLength) / 2);
  return Math.min(limit, Math.max(-limit, offset));
};

/** Moves the photo by `change`, but never an edge of it into the viewport. */
export const panZoom = (
  { scale, x, y }: Zoom,
  change: Point,
  viewport: Size,
): Zoom => {
  'worklet';
  const photo = fitPhoto(viewport);
  return {
    scale,
    x: clampOffset(x + change.x, photo.width * scale, viewport.width),
    y: clampOffset(y + change.y, photo.height * scale, viewport.height),
  };
};

/** Multiplies the scale by `factor`, keeping the part of the photo under `focus` there. */
export const scaleZoom = (
  zoom: Zoom,
  factor: number,
  focus: Point,
  viewport: Size,
): Zoom => {
  'worklet';
  const scale = Math.min(MAX_SCALE, Math.max(1, zoom.scale * factor));
  const growth = scale / zoom.scale - 1;
  const change = {
    x: (zoom.x - focus.x) * growth,
    y: (zoom.y - focus.y) * growth,
  };
  return panZoom({ ...zoom, scale }, change, viewport);
};
