import type { CameraOutput } from 'react-native-vision-camera';
import {
  useBarcodeScannerOutput,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';

// A new array would rebuild the output and restart the camera.
const BARCODE_FORMATS: TargetBarcodeFormat[] = ['ean-13'];

export function useEan13Output(onScan: (code: string) => void): CameraOutput {
  return useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned(barcodes) {
      for (const { rawValue } of barcodes) {
        if (rawValue) onScan(rawValue);
      }
    },
    // The error concerns one frame, and scanning continues with the next.
    onError: (error) => console.warn(error),
  });
}
