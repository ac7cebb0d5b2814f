import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Camera, getDefaultCameraDevice, type CameraDevice } from 'react-native-vision-camera';

import type { BarcodeScannerProps } from '../barcodeScanner';
import { useEan13Output } from './useEan13Output';

export function BarcodeScanner({
  isActive,
  isTorchOn,
  style,
  onScan,
  onUnavailable,
}: BarcodeScannerProps): ReactElement {
  const [camera, setCamera] = useState<CameraDevice>();
  const [isRunning, setIsRunning] = useState(false);
  const output = useEan13Output(onScan);
  const handleUnavailable = useEffectEvent(() => onUnavailable());

  // useCameraDevice returns undefined both while it loads and when there is no camera.
  useEffect(() => {
    getDefaultCameraDevice('back').then(
      (backCamera) => (backCamera ? setCamera(backCamera) : handleUnavailable()),
      () => handleUnavailable(),
    );
  }, []);

  if (!camera) return <View style={style} />;

  // Setting the torch of a stopped camera, or of one that has none, would call onError.
  const canSetTorch = camera.hasTorch && isActive && isRunning;
  const torchMode = isTorchOn ? 'on' : 'off';
  return (
    <Camera
      style={style}
      device={camera}
      isActive={isActive}
      outputs={[output]}
      torchMode={canSetTorch ? torchMode : undefined}
      onStarted={() => setIsRunning(true)}
      onStopped={() => setIsRunning(false)}
      onError={() => onUnavailable()}
    />
  );
}
