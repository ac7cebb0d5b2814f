import { act, render, renderHook } from '@testing-library/react-native';
import { Camera, getDefaultCameraDevice, useObjectOutput } from 'react-native-vision-camera';
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';

import { BarcodeScanner } from '../../../src/device/native/BarcodeScanner';
import { useEan13Output as useAndroidOutput } from '../../../src/device/native/useEan13Output.android';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  getDefaultCameraDevice: jest.fn(),
  isScannedCode: (object) => 'value' in object,
  useObjectOutput: jest.fn(),
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: jest.fn(),
}));

const onScan = jest.fn();
const onUnavailable = jest.fn();

async function renderScanner(camera) {
  getDefaultCameraDevice.mockResolvedValue(camera);
  render(<BarcodeScanner isActive isTorchOn onScan={onScan} onUnavailable={onUnavailable} />);
  await act(async () => {});
}

const getCameraProps = () => Camera.mock.lastCall[0];

test('reports codes from the iOS object output', async () => {
  await renderScanner({});

  useObjectOutput.mock.lastCall[0].onObjectsScanned([{}, { value: '9780141301068' }]);

  expect(onScan.mock.calls).toEqual([['9780141301068']]);
});

test('reports codes from the Android scanner', () => {
  renderHook(() => useAndroidOutput(onScan));

  useBarcodeScannerOutput.mock.lastCall[0].onBarcodeScanned([{}, { rawValue: '9780141301068' }]);

  expect(onScan.mock.calls).toEqual([['9780141301068']]);
});

test('reports a missing camera', async () => {
  await renderScanner(undefined);

  expect(onUnavailable).toHaveBeenCalledTimes(1);
});

test.each([
  [true, 'on'],
  [false, undefined],
])('sets the torch once the camera runs, with hasTorch %s', async (hasTorch, expectedMode) => {
  await renderScanner({ hasTorch });
  expect(getCameraProps().torchMode).toBeUndefined();

  act(() => getCameraProps().onStarted());

  expect(getCameraProps().torchMode).toBe(expectedMode);
});
