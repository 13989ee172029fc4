import { mkdir, writeFile } from 'node:fs/promises';
import { PNG } from 'pngjs';

const OUTPUT_DIRECTORY = '.cache/screenshots';
const GAP_PX = 16;
const LARGE_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };

// The last variant is the default, so the page is left as it was found.
const VARIANTS = [
  { viewport: SMALL_PHONE, colorScheme: 'light' },
  { viewport: LARGE_PHONE, colorScheme: 'dark' },
  { viewport: LARGE_PHONE, colorScheme: 'light' },
];

/** Nothing signals the end of an animation, so this waits for two equal frames, within a limit. */
const captureStableFrame = async (page, previousFrame, remainingCount = 8) => {
  const frame = await page.screenshot();
  return previousFrame?.equals(frame) || remainingCount === 0
    ? PNG.sync.read(frame)
    : captureStableFrame(page, frame, remainingCount - 1);
};

/** Writes the current screen in light, dark and at 320 px to .cache/screenshots/<name>.png. */
export const captureVariants = async (page, name) => {
  const width = VARIANTS.reduce((sum, { viewport }) => sum + viewport.width + GAP_PX, -GAP_PX);
  const sheet = new PNG({ width, height: LARGE_PHONE.height });

  let right = width;
  for (const { viewport, colorScheme } of VARIANTS) {
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme });
    const frame = await captureStableFrame(page);
    PNG.bitblt(frame, sheet, 0, 0, frame.width, frame.height, right - frame.width, 0);
    right -= frame.width + GAP_PX;
  }
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await writeFile(`${OUTPUT_DIRECTORY}/${name}.png`, PNG.sync.write(sheet));
};
