import {API_URL, GOOGLE_MAPS_API_KEY} from '@env';
import {AppRegistry} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {refreshInBackground} from '@services/backgroundRefresh';
import App from './App';
import {name} from './app.json';
import {createDevice} from './src/device';
import {checkApiUrl} from './src/device/apiUrl';
import {startBackgroundRefresh} from './src/device/backgroundRefresh';

const apiUrl = checkApiUrl(API_URL, {release: !__DEV__});
const device = createDevice({hasGoogleMapsKey: Boolean(GOOGLE_MAPS_API_KEY)});

function Root() {
  return (
    <GestureHandlerRootView>
      <App device={device} apiUrl={apiUrl} />
    </GestureHandlerRootView>
  );
}

AppRegistry.registerComponent(name, () => Root);
startBackgroundRefresh(() => refreshInBackground({device, apiUrl}));
