import { Appearance } from 'react-native';

import type { Device } from '../types';

/** `useColorScheme` reports the override too, and the system's scheme again once it is removed. */
export const setAppearance: Device['setAppearance'] = (appearance) =>
  Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
