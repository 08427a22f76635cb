import {Linking} from 'react-native';

/** The punchwell:// links that open the app, beginning with any that started it. */
export const links = {
  subscribe(listener) {
    Linking.getInitialURL().then(
      url => url && listener(url),
      () => {},
    );
    const subscription = Linking.addEventListener('url', ({url}) =>
      listener(url),
    );
    return () => subscription.remove();
  },
};
