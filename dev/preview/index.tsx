import { AppRegistry } from 'react-native';
import { App } from '../../App';
import { name as appName } from '../../app.json';
import { createBrowserServices } from './browserServices';

const services = createBrowserServices();

AppRegistry.registerComponent(appName, () => () => <App services={services} />);
AppRegistry.runApplication(appName, { rootTag: document.getElementById('root') });
