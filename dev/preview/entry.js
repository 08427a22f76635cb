import {AppRegistry} from 'react-native';
import App from '../../App.js';
import {createBrowserPhone} from '../device/browser/index.js';
import {setTextSize} from './textSize.js';

// The panel and the end-to-end tests reach the controls through this.
window.phone = createBrowserPhone();
window.setTextSize = setTextSize;

AppRegistry.registerComponent('Punchwell', () => App);
AppRegistry.runApplication('Punchwell', {
  rootTag: document.getElementById('root'),
  initialProps: {device: window.phone.device, apiUrl: location.origin},
});
