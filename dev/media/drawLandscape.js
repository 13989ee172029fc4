const SCENES = [
  { zenith: [70, 62, 150], horizon: [255, 176, 120], ground: [38, 30, 72], sunX: 0.68 },
  { zenith: [74, 154, 226], horizon: [214, 238, 244], ground: [22, 92, 76], sunX: 0.24 },
  { zenith: [236, 140, 132], horizon: [255, 226, 168], ground: [128, 58, 40], sunX: 0.45 },
];
const SUN_COLOR = [255, 246, 216];
const RIDGE_COUNT = 4;

// Reading a global is slow in Jest's sandbox, and these are called for every pixel.
const { floor, hypot, max, min, sin } = Math;

export const LANDSCAPE_SIZE = { width: 720, height: 540 };

const mix = (from, to, ratio) => from + (to - from) * min(max(ratio, 0), 1);

const getRidgeY = (ridgeIndex, x, phase) =>
  0.52 +
  0.11 * ridgeIndex +
  0.05 * sin(x * (7 - ridgeIndex) + phase + ridgeIndex * 2) +
  0.015 * sin(x * 19 + phase * ridgeIndex);

/** Returns the RGBA pixels of a landscape of `LANDSCAPE_SIZE`. Each `sceneIndex` looks different. */
export const drawLandscape = sceneIndex => {
  const { width, height } = LANDSCAPE_SIZE;
  const { zenith, horizon, ground, sunX } = SCENES[sceneIndex % SCENES.length];
  const pixels = new Uint8ClampedArray(width * height * 4).fill(255);

  const paintPixel = (column, row, color, opacity) => {
    const offset = (row * width + column) * 4;
    for (let channel = 0; channel < 3; channel += 1) {
      pixels[offset + channel] = mix(pixels[offset + channel], color[channel], opacity);
    }
  };

  for (let column = 0; column < width; column += 1) {
    for (let row = 0; row < height; row += 1) {
      const sunDistance = hypot(column - sunX * width, row - 0.38 * height);
      paintPixel(column, row, zenith, 1);
      paintPixel(column, row, horizon, row / (0.6 * height));
      paintPixel(column, row, SUN_COLOR, max(46 - sunDistance, 0.45 * (1 - sunDistance / 190)));
    }
    for (let ridgeIndex = 0; ridgeIndex < RIDGE_COUNT; ridgeIndex += 1) {
      const topRow = getRidgeY(ridgeIndex, column / width, sceneIndex) * height;
      const groundRatio = 0.4 + (0.6 * ridgeIndex) / (RIDGE_COUNT - 1);
      const color = horizon.map((value, channel) => mix(value, ground[channel], groundRatio));
      for (let row = floor(topRow); row < height; row += 1) {
        paintPixel(column, row, color, row - topRow);
      }
    }
  }
  return pixels;
};
