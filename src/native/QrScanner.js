import { useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';
import { Camera, getDefaultCameraDevice } from 'react-native-vision-camera';
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';

import { createDeviceError } from './errors';

// A new array on each render would reconfigure the camera session.
const BARCODE_FORMATS = ['qr-code'];

const findBackCamera = async () => {
  const camera = await getDefaultCameraDevice('back');
  if (!camera) {
    throw new Error('The device has no back camera');
  }
  return camera;
};

/** Composes Camera directly: the library's CodeScanner throws until the camera list has loaded. */
const QrScanner = ({ isActive, onScan, onError, style }) => {
  const [camera, setCamera] = useState(null);

  const reportError = error => onError(createDeviceError('cameraUnavailable', error.message));
  const reportLookupError = useEffectEvent(reportError);

  const output = useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned: barcodes => {
      const text = barcodes.find(barcode => barcode.rawValue)?.rawValue;
      if (text) {
        onScan(text);
      }
    },
    onError: reportError,
  });

  useEffect(() => {
    findBackCamera().then(setCamera, error => reportLookupError(error));
  }, []);

  if (!camera) {
    return <View style={style} />;
  }
  return (
    <Camera
      device={camera}
      isActive={isActive}
      outputs={[output]}
      onError={reportError}
      style={style}
    />
  );
};

export default QrScanner;
