import { AppRegistry } from 'react-native';

import App from './App';
import { name as appName } from './app.json';
import { serverUrl } from './src/config/serverUrl';
import { createNativeDeviceServices } from './src/services/device/native';

const deviceServices = createNativeDeviceServices();

function Root() {
  return <App deviceServices={deviceServices} serverUrl={serverUrl} />;
}

AppRegistry.registerComponent(appName, () => Root);
