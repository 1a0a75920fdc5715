import { Camera, CameraView, type BarcodeScanningResult } from 'expo-camera';
import { Platform, StyleSheet } from 'react-native';

import type { BarcodeCamera, BarcodeViewProps, SystemScanner } from '@/providers/device-views';

import { isPermitted } from './permission';

// On Android `data` is only a summary of a license, and a missing `raw` arrives as "null". iOS has no `raw`.
const wholeText = ({ raw, data }: BarcodeScanningResult) => (raw && raw !== 'null' ? raw : data);

function BarcodeView({ torch, onRead, onFailure }: BarcodeViewProps) {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      // A license's bars are too fine for the screen-sized frames that iOS scans by default.
      pictureSize={Platform.select({ ios: '3840x2160' })}
      enableTorch={torch}
      barcodeScannerSettings={{ barcodeTypes: ['pdf417'] }}
      onBarcodeScanned={(result) => onRead(wholeText(result))}
      onMountError={onFailure}
    />
  );
}

const appleScanner: SystemScanner = {
  open: () => CameraView.launchScanner({ barcodeTypes: ['pdf417'], isHighlightingEnabled: true }),
  watch(onRead) {
    // A barcode that was seen but not decoded comes with no text.
    const scans = CameraView.onModernBarcodeScanned(({ data }) => data && onRead(data));
    return () => scans.remove();
  },
  close: () => void CameraView.dismissScanner(),
};

export const barcodeCamera: BarcodeCamera = {
  requestPermission: () =>
    isPermitted(Camera.getCameraPermissionsAsync, Camera.requestCameraPermissionsAsync),
  // Android's scanner belongs to Google Play, and the app cannot close it.
  systemScanner: Platform.select({ ios: appleScanner }),
  View: BarcodeView,
};
