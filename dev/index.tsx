import { AppRegistry } from 'react-native';
import Config from 'react-native-config';
import { name as appName } from '../app.json';
import { createNativeServices } from '../src/core/device/native/nativeServices';
import type { Services } from '../src/core/device/services';
import { DevApp } from './devtools/DevApp';
import type { SwitchStorage } from './devtools/deviceSwitches';
import { createCardStandIn } from './standIns/cardStandIn';
import { createPushStandIn } from './standIns/pushStandIn';

const nativeServices = createNativeServices(Config.DEV_API_URL ?? 'http://localhost:4000');

const services: Services = {
  ...nativeServices,
  card: createCardStandIn(nativeServices.apiUrl),
  createPushService: events => createPushStandIn(events, nativeServices.storage),
};

const switchValues = new Map<string, string>();
const switchStorage: SwitchStorage = {
  getItem: key => switchValues.get(key),
  setItem: (key, value) => switchValues.set(key, value),
};

AppRegistry.registerComponent(appName, () => () => (
  <DevApp services={services} switchStorage={switchStorage} />
));
