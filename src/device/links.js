import {Linking} from 'react-native';

// After a background refresh on iOS, the link that opens the screens arrives before they listen.
let early = null;
const waiting = Linking.addEventListener('url', ({url}) => (early = url));

/** The punchwell:// links that open the app, beginning with any that started it. */
export const links = {
  subscribe(listener) {
    waiting.remove();
    if (early) listener(early);
    early = null;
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
