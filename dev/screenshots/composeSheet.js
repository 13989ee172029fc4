import { PNG } from 'pngjs';

const GAP_PX = 12;
const BACKGROUND_GRAY = 150;

const sumWithGaps = lengths => lengths.reduce((sum, length) => sum + length + GAP_PX, -GAP_PX);

/** Lays PNG files out in one PNG, with a row for each width. */
export const composeSheet = files => {
  const images = files.map(file => PNG.sync.read(file));
  const rows = [...new Set(images.map(image => image.width))].map(width =>
    images.filter(image => image.width === width),
  );
  const sheet = new PNG({
    width: Math.max(...rows.map(row => sumWithGaps(row.map(image => image.width)))),
    height: sumWithGaps(rows.map(row => row[0].height)),
  });
  sheet.data.fill(Buffer.from([BACKGROUND_GRAY, BACKGROUND_GRAY, BACKGROUND_GRAY, 255]));

  let top = 0;
  for (const row of rows) {
    const { width, height } = row[0];
    for (const [index, image] of row.entries()) {
      PNG.bitblt(image, sheet, 0, 0, width, height, index * (width + GAP_PX), top);
    }
    top += height + GAP_PX;
  }
  return PNG.sync.write(sheet, { deflateLevel: 3 });
};
