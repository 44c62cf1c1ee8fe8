import { AppRegistry } from 'react-native';
import Config from 'react-native-config';
import { App } from './App';
import { name as appName } from './app.json';
import { createNativeServices } from './src/core/device/native/nativeServices';

const services = createNativeServices(`https://${Config.API_HOST}`);

AppRegistry.registerComponent(appName, () => () => <App services={services} />);
