import {
  isScannedCode,
  useObjectOutput,
  type CameraOutput,
  type ScannedObjectType,
} from 'react-native-vision-camera';

// A new array would rebuild the output and restart the camera.
const OBJECT_TYPES: ScannedObjectType[] = ['ean-13'];

export function useEan13Output(onScan: (code: string) => void): CameraOutput {
  return useObjectOutput({
    types: OBJECT_TYPES,
    onObjectsScanned(objects) {
      for (const object of objects) {
        if (isScannedCode(object) && object.value) onScan(object.value);
      }
    },
  });
}
