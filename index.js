// Must be the first import: other modules use these globals as they load.
import './src/device/native/polyfills';

import { AppRegistry } from 'react-native';
import TrackPlayer from 'react-native-track-player';

import { name, serverUrl } from './app.json';
import { App } from './src/App';
import { createNativeDevice } from './src/device/native/createNativeDevice';
import { excludeFilesFromBackup } from './src/device/native/fileSystem';
import { runPlaybackService } from './src/device/native/playbackService';

const device = createNativeDevice();
const config = {
  defaultServerUrl: __DEV__ ? 'http://localhost:8000' : serverUrl,
  allowsHttp: __DEV__,
};

function Root() {
  return <App device={device} config={config} />;
}

AppRegistry.registerComponent(name, () => Root);
TrackPlayer.registerPlaybackService(() => runPlaybackService);
void excludeFilesFromBackup();
