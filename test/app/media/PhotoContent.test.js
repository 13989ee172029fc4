import { act, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { networkChanged } from '../../../src/redux/connection/connectionSlice';
import PhotoContent from '../../../src/views/media/PhotoContent';
import { createTestContext } from '../support/createTestContext';
import { createMessage } from '../support/exampleData';
import { pressButton } from '../support/interactions';
import { renderInApp } from '../support/renderInApp';

const renderPhoto = async ({ size = { width: 1600, height: 1200 }, ...options } = {}) => {
  const message = createMessage({ kind: 'image', state: 'unlocked', content: size });
  const context = createTestContext({ callFunction: async () => ({ url: 'link' }), ...options });
  renderInApp(<PhotoContent message={message} />, context);
  await act(async () => {});
  return context.store;
};

const createCallThatFailsOnce = () =>
  jest
    .fn()
    .mockRejectedValueOnce(new Error('Network request failed'))
    .mockResolvedValue({ url: 'link' });

test.each([
  [1600, 1200, { width: 240, height: 180 }],
  [1000, 2000, { width: 160, height: 320 }],
  [2048, 100, { width: 240, height: 120 }],
])('a %d×%d photo reserves %o before it loads', async (width, height, expectedSize) => {
  await renderPhoto({ size: { width, height }, callFunction: () => new Promise(() => {}) });

  expect(screen.getByRole('button', { name: 'Open photo' })).toHaveStyle(expectedSize);
});

test('a tap opens the viewer, which zooms without a gesture', async () => {
  await renderPhoto();
  await pressButton('Open photo');

  await pressButton('Zoom in');

  expect(screen.getByRole('button', { name: 'Zoom out' })).toBeOnTheScreen();
});

test('a pinch zooms the viewer', async () => {
  await renderPhoto();
  await pressButton('Open photo');

  act(() =>
    fireGestureHandler(getByGestureTestId('photoPinch'), [
      { scale: 1 },
      { scale: 1 },
      { scale: 2 },
      { scale: 2 },
    ]),
  );

  expect(screen.getByRole('button', { name: 'Zoom out' })).toBeOnTheScreen();
});

test('a failed download is retried on a tap', async () => {
  await renderPhoto({ callFunction: createCallThatFailsOnce() });

  await pressButton(/Tap to try again/);

  expect(screen.getByRole('button', { name: 'Open photo' })).toBeOnTheScreen();
});

test('a failed download is retried without a tap', async () => {
  await renderPhoto({ callFunction: createCallThatFailsOnce() });

  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(screen.getByRole('button', { name: 'Open photo' })).toBeOnTheScreen();
});

test('a photo that failed offline loads on reconnection', async () => {
  const callFunction = jest.fn().mockRejectedValue(new Error('Network request failed'));
  const store = await renderPhoto({ callFunction });
  await act(async () => store.dispatch(networkChanged(false)));
  callFunction.mockResolvedValue({ url: 'link' });

  await act(async () => store.dispatch(networkChanged(true)));

  expect(screen.getByRole('button', { name: 'Open photo' })).toBeOnTheScreen();
});
