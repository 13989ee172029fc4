const SCENES = [
  { zenith: [70, 62, 150], horizon: [255, 176, 120], ground: [38, 30, 72], sunX: 0.68 },
  { zenith: [74, 154, 226], horizon: [214, 238, 244], ground: [22, 92, 76], sunX: 0.24 },
  { zenith: [236, 140, 132], horizon: [255, 226, 168], ground: [128, 58, 40], sunX: 0.45 },
];
const SUN_COLOR = [255, 246, 216];
const RIDGE_COUNT = 4;

export const LANDSCAPE_SIZE = { width: 720, height: 540 };

const mixColors = (from, to, ratio) => {
  const clampedRatio = Math.min(Math.max(ratio, 0), 1);
  return from.map((channel, index) => channel + (to[index] - channel) * clampedRatio);
};

const getRidgeY = (ridgeIndex, x, phase) =>
  0.52 +
  0.11 * ridgeIndex +
  0.05 * Math.sin(x * (7 - ridgeIndex) + phase + ridgeIndex * 2) +
  0.015 * Math.sin(x * 19 + phase * ridgeIndex);

/** Returns the RGBA pixels of a landscape of `LANDSCAPE_SIZE`. Each `sceneIndex` looks different. */
export const drawLandscape = sceneIndex => {
  const { width, height } = LANDSCAPE_SIZE;
  const { zenith, horizon, ground, sunX } = SCENES[sceneIndex % SCENES.length];
  const pixels = new Uint8ClampedArray(width * height * 4).fill(255);

  for (let column = 0; column < width; column += 1) {
    const ridges = Array.from({ length: RIDGE_COUNT }, (_, ridgeIndex) => ({
      topRow: getRidgeY(ridgeIndex, column / width, sceneIndex) * height,
      color: mixColors(horizon, ground, 0.4 + (0.6 * ridgeIndex) / (RIDGE_COUNT - 1)),
    }));
    for (let row = 0; row < height; row += 1) {
      const sunDistance = Math.hypot(column - sunX * width, row - 0.38 * height);
      const sunOpacity = Math.max(46 - sunDistance, 0.45 * (1 - sunDistance / 190));
      let color = mixColors(
        mixColors(zenith, horizon, row / (0.6 * height)),
        SUN_COLOR,
        sunOpacity,
      );
      for (const ridge of ridges.filter(({ topRow }) => row > topRow)) {
        color = mixColors(color, ridge.color, row - ridge.topRow);
      }
      pixels.set(color, (row * width + column) * 4);
    }
  }
  return pixels;
};
