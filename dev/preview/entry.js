import {AppRegistry} from 'react-native';
import App from '../../App.js';
import {createBrowserPhone} from '../device/browser/index.js';

// The panel and the end-to-end tests reach the controls through this.
window.phone = createBrowserPhone();

AppRegistry.registerComponent('Punchwell', () => App);
AppRegistry.runApplication('Punchwell', {
  rootTag: document.getElementById('root'),
  initialProps: {device: window.phone.device, apiUrl: location.origin},
});
