const MAX_BUBBLE_SIZE = { width: 240, height: 320 };
const MIN_BUBBLE_EDGE = 120;

/** Scales `size` to the largest size with the same aspect ratio that fits `bounds`. */
export const fitSize = (size, bounds) => {
  const scale = Math.min(bounds.width / size.width, bounds.height / size.height);
  return { width: Math.round(size.width * scale), height: Math.round(size.height * scale) };
};

/** The size of a photo in a bubble. A very wide or very tall photo is cropped to a usable one. */
export const getBubblePhotoSize = size => {
  const { width, height } = fitSize(size, MAX_BUBBLE_SIZE);
  return { width: Math.max(width, MIN_BUBBLE_EDGE), height: Math.max(height, MIN_BUBBLE_EDGE) };
};

const MAX_SCALE = 5;

const clamp = (value, minValue, maxValue) => Math.min(Math.max(value, minValue), maxValue);

/**
 * A zoom is `{ scale, x, y }`: the photo is scaled about its center, then moved. Returns `zoom`
 * scaled by `factor` about `point`, which is relative to the viewport's center.
 */
export const scaleZoom = (zoom, factor, point) => {
  const scale = clamp(zoom.scale * factor, 1, MAX_SCALE);
  const appliedFactor = scale / zoom.scale;
  return {
    scale,
    x: point.x + (zoom.x - point.x) * appliedFactor,
    y: point.y + (zoom.y - point.y) * appliedFactor,
  };
};

/** Limits the offset of `zoom` so that no edge of the photo moves inside the viewport's. */
export const constrainZoom = ({ scale, x, y }, photoSize, viewport) => {
  const maxX = Math.max((photoSize.width * scale - viewport.width) / 2, 0);
  const maxY = Math.max((photoSize.height * scale - viewport.height) / 2, 0);
  return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
};
