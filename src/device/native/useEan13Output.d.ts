import type { CameraOutput } from 'react-native-vision-camera';

/**
 * Has one implementation file per platform, because the Android package throws as it loads on iOS,
 * where it is not linked.
 */
export function useEan13Output(onScan: (code: string) => void): CameraOutput;
