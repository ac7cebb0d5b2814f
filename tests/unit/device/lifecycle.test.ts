import { AppState } from 'react-native';

import { lifecycle } from '../../../src/device/native/lifecycle';

function collectValues(initialState, laterStates) {
  AppState.currentState = initialState;
  const values = [];
  lifecycle.subscribe((isForeground) => values.push(isForeground));
  const [, handleChange] = AppState.addEventListener.mock.lastCall;
  laterStates.forEach((state) => handleChange(state));
  return values;
}

test('reports leaving and entering the foreground once each', () => {
  expect(collectValues('active', ['inactive', 'background', 'active'])).toEqual([false, true]);
});

test('ignores a system overlay', () => {
  expect(collectValues('active', ['inactive', 'active'])).toEqual([]);
});

test('reports the foreground after a launch in the background', () => {
  expect(collectValues('background', ['active'])).toEqual([true]);
});

test('removes its subscription on unsubscribe', () => {
  const remove = jest.fn();
  AppState.addEventListener.mockReturnValueOnce({ remove });

  const unsubscribe = lifecycle.subscribe(jest.fn());
  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(1);
});
