const MAX_FRAME_COUNT = 6;
const LARGE_FONT_SCALE = 2;

/**
 * Runs in the page, and scales each text as a phone does. react-native-web drops the props that
 * limit the scale, so they are read from the React tree.
 */
const scaleTexts = fontScale => {
  const getMaxScale = fiber => {
    const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
    if (allowFontScaling === false) {
      return 1;
    }
    return maxFontSizeMultiplier ?? (fiber.return ? getMaxScale(fiber.return) : Infinity);
  };
  const getFiber = element =>
    element[Object.keys(element).find(key => key.startsWith('__reactFiber'))];
  const hasText = element =>
    element.matches('input, textarea') ||
    [...element.childNodes].some(node => node.nodeType === Node.TEXT_NODE);

  [...document.querySelectorAll('#root *')]
    .filter(hasText)
    .map(element => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize, lineHeight };
    })
    .forEach(({ element, fontSize, lineHeight }) => {
      const scale = Math.min(fontScale, getMaxScale(getFiber(element)));
      element.style.fontSize = `calc(${scale} * ${fontSize})`;
      element.style.lineHeight = `calc(${scale} * ${lineHeight})`;
    });
};

/** Runs in the page. The safe-area insets follow a resize through a CSS transition. */
const waitForLayout = async () => {
  await document.fonts.ready;
  const transitions = document
    .getAnimations()
    .filter(({ transitionProperty }) => transitionProperty);
  await Promise.allSettled(transitions.map(({ finished }) => finished));
};

/** Nothing signals the end of an animation, so this waits for two equal frames, within a limit. */
const captureStableFrame = async (page, previousFrame, frameCount = 1) => {
  const frame = await page.screenshot();
  return previousFrame?.equals(frame) || frameCount === MAX_FRAME_COUNT
    ? frame
    : captureStableFrame(page, frame, frameCount + 1);
};

/** Applies `variant` to the screen that `page` shows, and resolves to its PNG. */
export const captureVariant = async (page, { viewport, isDark, hasLargeText }) => {
  if (hasLargeText) {
    await page.evaluate(fontScale => window.phone.setFontScale(fontScale), LARGE_FONT_SCALE);
    await page.setViewportSize({ ...viewport, width: viewport.width + 1 });
    await captureStableFrame(page);
  }
  await page.setViewportSize(viewport);
  await page.emulateMedia({ colorScheme: isDark ? 'dark' : 'light' });
  await page.evaluate(waitForLayout);
  const frame = await captureStableFrame(page);
  if (!hasLargeText) {
    return frame;
  }
  await page.evaluate(scaleTexts, LARGE_FONT_SCALE);
  return captureStableFrame(page);
};
