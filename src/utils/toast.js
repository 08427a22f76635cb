import Toast from 'react-native-toast-message';
import {announce} from './announce';
import {errorText} from './errors';

const MIN_MS = 3000;
const MS_PER_CHARACTER = 70;

let lastType = null;

function show(type, text) {
  lastType = type;
  const visibilityTime = Math.max(MIN_MS, text.length * MS_PER_CHARACTER);
  Toast.show({type, text1: text, visibilityTime});
  announce(text);
}

export const toast = {
  success: text => show('success', text),
  info: text => show('info', text),
  error: error => show('error', errorText(error)),
  hide: () => Toast.hide(),
  /** Uncovers the header for someone who has moved on. An error stays its full time. */
  makeWay() {
    if (lastType !== 'error') {
      Toast.hide();
    }
  },
};
