import type { StyleProp, ViewStyle } from 'react-native';

/** The back camera's preview. Mount it only after the camera permission is granted. */
export interface BarcodeScannerProps {
  /** Pass false while the screen is covered or the app is in the background. */
  isActive: boolean;
  isTorchOn: boolean;
  style?: StyleProp<ViewStyle>;
  /** Receives the digits of an EAN-13 code, repeatedly while the code is in view. */
  onScan(code: string): void;
  /** The device has no back camera, or the camera failed. */
  onUnavailable(): void;
}
