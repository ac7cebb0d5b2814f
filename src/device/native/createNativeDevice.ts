import { Platform } from 'react-native';

import type { Device } from '../types';
import { AndroidDatePicker } from './AndroidDatePicker';
import { setAppearance } from './appearance';
import { createAudioPlayer } from './audioPlayer';
import { BarcodeScanner } from './BarcodeScanner';
import { clipboard } from './clipboard';
import { clock } from './clock';
import { createConnectivity } from './connectivity';
import { getDeviceName } from './deviceName';
import { documentPicker } from './documentPicker';
import { files } from './files';
import { IosDatePicker } from './IosDatePicker';
import { keepAwake } from './keepAwake';
import { getLanguageTags } from './languages';
import { lifecycle } from './lifecycle';
import { links } from './links';
import { permissions } from './permissions';
import { photoPicker } from './photoPicker';
import { recorder } from './recorder';
import { secrets } from './secrets';
import { sharing } from './sharing';
import { hideSplashScreen } from './splashScreen';
import { storage } from './storage';
import { createUuid } from './uuid';
import { WebView } from './WebView';

export function createNativeDevice(): Device {
  return {
    storage,
    secrets,
    connectivity: createConnectivity(),
    lifecycle,
    clock,
    clipboard,
    files,
    documentPicker,
    photoPicker,
    permissions,
    sharing,
    links,
    keepAwake,
    audioPlayer: createAudioPlayer(),
    recorder,
    BarcodeScanner,
    WebView,
    DatePicker: Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker,
    fetch: (request) => fetch(request),
    createUuid,
    getLanguageTags,
    getDeviceName,
    hideSplashScreen,
    setAppearance,
  };
}
