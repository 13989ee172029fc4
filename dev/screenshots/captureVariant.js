const MAX_FRAME_COUNT = 6;

/** Runs in the page. It approximates the system's 200% text: it ignores per-text scale limits. */
const doubleTextSize = () => {
  const elements = [...document.querySelectorAll('[dir], input, textarea')].filter(
    element =>
      element.matches('input, textarea') ||
      [...element.childNodes].some(
        node => node.nodeType === Node.TEXT_NODE && /[\p{L}\p{N}]/u.test(node.data),
      ),
  );
  const sizes = elements.map(element => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { fontSize, lineHeight };
  });
  elements.forEach((element, index) => {
    element.style.fontSize = `calc(2 * ${sizes[index].fontSize})`;
    element.style.lineHeight = `calc(2 * ${sizes[index].lineHeight})`;
  });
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
  await page.setViewportSize(viewport);
  await page.emulateMedia({ colorScheme: isDark ? 'dark' : 'light' });
  await page.evaluate(() => document.fonts.ready);
  const frame = await captureStableFrame(page);
  if (!hasLargeText) {
    return frame;
  }
  await page.evaluate(doubleTextSize);
  return captureStableFrame(page);
};
