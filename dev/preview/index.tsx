import { AppRegistry } from 'react-native';
import { name as appName } from '../../app.json';
import { DevApp } from '../devtools/DevApp';
import { createBrowserServices } from './browserServices';

const services = createBrowserServices();

AppRegistry.registerComponent(appName, () => () => (
  <DevApp services={services} switchStorage={localStorage} />
));
AppRegistry.runApplication(appName, { rootTag: document.getElementById('root') });
