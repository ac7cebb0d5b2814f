import { Platform } from 'react-native';

import type { Device } from '../types';
import { AndroidDatePicker } from './AndroidDatePicker';
import { clipboard } from './clipboard';
import { clock } from './clock';
import { createConnectivity } from './connectivity';
import { IosDatePicker } from './IosDatePicker';
import { getLanguageTags } from './languages';
import { lifecycle } from './lifecycle';
import { secrets } from './secrets';
import { hideSplashScreen } from './splashScreen';
import { storage } from './storage';
import { createUuid } from './uuid';

export function createNativeDevice(): Device {
  return {
    storage,
    secrets,
    connectivity: createConnectivity(),
    lifecycle,
    clock,
    clipboard,
    DatePicker: Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker,
    fetch: (request) => fetch(request),
    createUuid,
    getLanguageTags,
    hideSplashScreen,
  };
}
