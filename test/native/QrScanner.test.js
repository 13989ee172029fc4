import { render, waitFor } from '@testing-library/react-native';
import { Camera, getDefaultCameraDevice } from 'react-native-vision-camera';
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';

import QrScanner from '../../src/native/QrScanner';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  getDefaultCameraDevice: jest.fn(),
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: jest.fn(() => 'barcodeOutput'),
}));

const BACK_CAMERA = { id: '0', position: 'back' };
const CAMERA_UNAVAILABLE = expect.objectContaining({ reason: 'cameraUnavailable' });

const onScan = jest.fn();
const onError = jest.fn();

const renderWithCamera = async () => {
  getDefaultCameraDevice.mockResolvedValue(BACK_CAMERA);
  render(<QrScanner isActive onScan={onScan} onError={onError} />);
  await waitFor(() => expect(Camera).toHaveBeenCalled());
  return {
    cameraProps: Camera.mock.lastCall[0],
    scannerOptions: useBarcodeScannerOutput.mock.lastCall[0],
  };
};

beforeEach(() => jest.clearAllMocks());

test('it scans QR codes with the back camera', async () => {
  const { cameraProps, scannerOptions } = await renderWithCamera();

  expect(scannerOptions.barcodeFormats).toEqual(['qr-code']);
  expect(cameraProps).toMatchObject({
    device: BACK_CAMERA,
    isActive: true,
    outputs: ['barcodeOutput'],
  });
});

test('it reports the first code that has text', async () => {
  const { scannerOptions } = await renderWithCamera();

  scannerOptions.onBarcodeScanned([]);
  scannerOptions.onBarcodeScanned([{ rawValue: undefined }, { rawValue: 'tillthen://code' }]);

  expect(onScan.mock.calls).toEqual([['tillthen://code']]);
});

test('a camera session error is cameraUnavailable', async () => {
  const { cameraProps } = await renderWithCamera();

  cameraProps.onError(new Error('Camera is in use'));

  expect(onError).toHaveBeenCalledWith(CAMERA_UNAVAILABLE);
});

test('a device without a back camera is cameraUnavailable', async () => {
  getDefaultCameraDevice.mockResolvedValue(undefined);

  render(<QrScanner isActive onScan={onScan} onError={onError} />);

  await waitFor(() => expect(onError).toHaveBeenCalledWith(CAMERA_UNAVAILABLE));
  expect(Camera).not.toHaveBeenCalled();
});
