import { fitPhoto, MAX_SCALE, NO_ZOOM, panZoom, scaleZoom } from './zoom';

const VIEWPORT = { width: 320, height: 180 };
const CENTER = { x: 0, y: 0 };

test('fits the whole photo in a wider viewport', () => {
  expect(fitPhoto({ width: 800, height: 180 })).toEqual(VIEWPORT);
});

test('keeps the point under the fingers still', () => {
  const focus = { x: 40, y: -20 };

  const { scale, x, y } = scaleZoom(NO_ZOOM, 3, focus, VIEWPORT);

  expect({ x: focus.x * scale + x, y: focus.y * scale + y }).toEqual(focus);
});

test('limits the scale', () => {
  expect(scaleZoom(NO_ZOOM, 100, CENTER, VIEWPORT).scale).toBe(MAX_SCALE);
});

test('recentres a photo that is zoomed all the way out', () => {
  expect(scaleZoom({ scale: 2, x: 160, y: 90 }, 0.1, CENTER, VIEWPORT)).toEqual(
    NO_ZOOM,
  );
});

test('stops a pan at the edges of the photo', () => {
  expect(
    panZoom({ ...NO_ZOOM, scale: 2 }, { x: 999, y: -999 }, VIEWPORT),
  ).toEqual({ scale: 2, x: 160, y: -90 });
});
