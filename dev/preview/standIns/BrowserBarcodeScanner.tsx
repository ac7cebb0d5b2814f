import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { View } from 'react-native';
import type { BarcodeScannerProps } from '../../../src/device/barcodeScanner';
import { barcodeEvents, getPermissionStatus } from './previewControls';

/** A blank camera picture that sees the codes passed to `previewControls.presentBarcode`. */
export function BrowserBarcodeScanner({
  isActive,
  isTorchOn,
  style,
  onScan,
  onUnavailable,
}: BarcodeScannerProps): ReactElement {
  const handleScan = useEffectEvent((code: string) => {
    if (isActive && /^\d{13}$/.test(code)) onScan(code);
  });
  const handleUnavailable = useEffectEvent(() => onUnavailable());

  useEffect(() => {
    if (getPermissionStatus('camera') !== 'granted') handleUnavailable();
    return barcodeEvents.subscribe((code) => handleScan(code));
  }, []);

  return (
    <View
      testID={isActive ? 'active-camera' : 'inactive-camera'}
      style={[style, { backgroundColor: isTorchOn ? '#57534e' : '#292524' }]}
    />
  );
}
