import { useMemo, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, useCameraDevice } from 'react-native-vision-camera';
import {
  useBarcodeScannerOutput,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';
import type { CodeScanner } from '../services';
import { requestCameraPermission } from './cameraPermission';

/** Our QR code and the carrier's barcode. A new array on each render would restart the camera. */
const BARCODE_FORMATS: TargetBarcodeFormat[] = ['qr-code', 'code-128'];

function ScannerView({
  isActive,
  onScan,
}: ComponentProps<CodeScanner['ScannerView']>): ReactElement | null {
  const device = useCameraDevice('back');
  const output = useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned(barcodes) {
      const barcode = barcodes.find(({ format }) => format === 'qr-code') ?? barcodes[0];
      if (barcode?.rawValue) {
        onScan(barcode.rawValue);
      }
    },
    onError: console.warn,
  });
  const outputs = useMemo(() => [output], [output]);

  return device ? (
    <Camera device={device} outputs={outputs} isActive={isActive} style={StyleSheet.absoluteFill} />
  ) : null;
}

export const cameraScanner: CodeScanner = {
  requestPermission: requestCameraPermission,
  ScannerView,
};
