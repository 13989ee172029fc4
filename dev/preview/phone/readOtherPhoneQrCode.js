import decodeQrCode from 'jsqr';

const MIN_CODE_SIZE_PX = 120;
const CANVAS_SIZE_PX = 400;
const QUIET_ZONE_PX = 40;

const decodeSvg = async svgElement => {
  const markup = new XMLSerializer().serializeToString(svgElement);
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(markup)}`;
  await image.decode();

  const context = new OffscreenCanvas(CANVAS_SIZE_PX, CANVAS_SIZE_PX).getContext('2d');
  const codeSizePx = CANVAS_SIZE_PX - 2 * QUIET_ZONE_PX;
  context.fillStyle = 'white';
  context.fillRect(0, 0, CANVAS_SIZE_PX, CANVAS_SIZE_PX);
  context.drawImage(image, QUIET_ZONE_PX, QUIET_ZONE_PX, codeSizePx, codeSizePx);
  const { data, width, height } = context.getImageData(0, 0, CANVAS_SIZE_PX, CANVAS_SIZE_PX);
  return decodeQrCode(data, width, height)?.data;
};

/** Resolves to the text of a QR code that the neighboring phone shows, if there is one. */
export const readOtherPhoneQrCode = async () => {
  const svgElements = Array.from(window.parent.frames)
    .filter(frame => frame !== window)
    .flatMap(frame => [...frame.document.querySelectorAll('svg')])
    .filter(svgElement => svgElement.clientWidth >= MIN_CODE_SIZE_PX);
  return (await Promise.all(svgElements.map(decodeSvg))).find(Boolean);
};
