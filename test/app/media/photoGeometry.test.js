import { constrainZoom, scaleZoom } from '../../../src/views/media/photoGeometry';

test('zooming keeps the point under the fingers in position', () => {
  const zoom = scaleZoom({ scale: 1, x: 0, y: 0 }, 2, { x: 100, y: -50 });

  expect(zoom).toEqual({ scale: 2, x: -100, y: 50 });
});

test('a zoomed photo cannot be moved past its edge', () => {
  const viewport = { width: 400, height: 800 };

  const zoom = constrainZoom({ scale: 2, x: 900, y: 900 }, { width: 400, height: 300 }, viewport);

  expect(zoom).toEqual({ scale: 2, x: 200, y: 0 });
});
