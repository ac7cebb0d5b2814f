import { DeviceEventEmitter, NativeModules } from 'react-native';

// The library's JavaScript runs unmodified. It needs its native module before it loads.
NativeModules.RNCNetInfo = {
  addListener: jest.fn(),
  configure: jest.fn(),
  getCurrentState: jest.fn(),
  removeListeners: jest.fn(),
};
const { createConnectivity } = jest.requireActual('../../../src/device/native/connectivity');

const fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('unexpected fetch'));

async function subscribeWithState(initialState) {
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue(initialState);
  const values = [];
  const unsubscribe = createConnectivity().subscribe((isConnected) => values.push(isConnected));
  await new Promise(setImmediate);
  return { values, unsubscribe };
}

function emitState(state) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
}

test('reports the current link state, then each change', async () => {
  const { values } = await subscribeWithState({ type: 'wifi', isConnected: true });

  emitState({ type: 'none', isConnected: false });

  expect(values).toEqual([true, false]);
});

test('ignores a change of network type', async () => {
  const { values } = await subscribeWithState({ type: 'wifi', isConnected: true });

  emitState({ type: 'cellular', isConnected: true });

  expect(values).toEqual([true]);
});

test('reports an unknown state as connected', async () => {
  const { values } = await subscribeWithState({ type: 'unknown', isConnected: null });

  expect(values).toEqual([true]);
});

test('stops reporting after unsubscribe', async () => {
  const { values, unsubscribe } = await subscribeWithState({ type: 'wifi', isConnected: true });

  unsubscribe();
  emitState({ type: 'none', isConnected: false });

  expect(values).toEqual([true]);
});

test('sends no reachability request', async () => {
  await subscribeWithState({ type: 'wifi', isConnected: true });

  expect(fetchSpy).not.toHaveBeenCalled();
});
