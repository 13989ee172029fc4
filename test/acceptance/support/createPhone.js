import decodeQrCode from 'jsqr';
import { PNG } from 'pngjs';

/** Controls one installation of the app, which runs in `page`. */
export const createPhone = (page, installParameters) => {
  const getServices = () => page.waitForFunction(() => window.phone);

  /** Runs `callback(services, argument)` in the page, and returns its serializable result. */
  const evaluate = async (callback, argument) => (await getServices()).evaluate(callback, argument);

  /** `launchData` and `launchUrl` are the notification or link whose tap starts the app. */
  const start = async ({ launchData, launchUrl } = {}) => {
    const query = new URLSearchParams(
      Object.entries({ ...installParameters, launchUrl, launchData })
        .filter(([, value]) => value !== undefined)
        .map(([name, value]) => [name, typeof value === 'string' ? value : JSON.stringify(value)]),
    );
    await page.goto(`/phone.html?${query}`);
    await getServices();
  };

  const close = async () => {
    await page.evaluate(() => window.phone?.removeListeners());
    await page.goto('about:blank');
  };

  return {
    page,
    evaluate,
    start,
    close,
    restart: async launchOptions => {
      await close();
      await start(launchOptions);
    },
    setOnline: isOnline => evaluate(({ network }, value) => network.setOnline(value), isOnline),
    setForeground: isForeground =>
      evaluate(({ appState }, value) => appState.setForeground(value), isForeground),
    shiftClock: durationMs =>
      evaluate(({ deviceClock }, value) => deviceClock.shift(value), durationMs),
    getUid: () =>
      evaluate(async ({ firebase: { auth } }) => {
        await auth.authStateReady();
        return auth.currentUser?.uid ?? null;
      }),
    getPushToken: () => evaluate(({ pushService }) => pushService.token),
    tapNotification: data =>
      evaluate(({ pushService }, value) => pushService.tapNotification(value), data),

    /** Decodes the QR code on the screen from its pixels. Resolves to undefined if there is none. */
    readQrCode: async () => {
      const { data, width, height } = PNG.sync.read(await page.screenshot());
      return decodeQrCode(new Uint8ClampedArray(data), width, height)?.data;
    },
    scanQrCode: async text => {
      await page.waitForFunction(() => window.phone.QrScanner.isActive());
      await evaluate(({ QrScanner }, value) => QrScanner.scan(value), text);
    },
  };
};
