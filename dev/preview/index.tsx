import { AppRegistry } from 'react-native';
import { name as appName } from '../../app.json';
import { DevApp } from '../devtools/DevApp';
import { createBrowserServices } from './browserServices';

// react-native-web calls a view's previous `onLayout` one timer tick after a resize. If FlashList has
// removed that cell meanwhile, its size check throws, to no effect. A phone calls the current handler.
window.addEventListener('error', event => {
  if (event.message.includes('index out of bounds, not enough layouts')) {
    event.preventDefault();
  }
});

const services = createBrowserServices();

AppRegistry.registerComponent(appName, () => () => (
  <DevApp services={services} switchStorage={localStorage} />
));
AppRegistry.runApplication(appName, { rootTag: document.getElementById('root') });
