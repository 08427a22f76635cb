import {setImmediate as nextTurn} from 'node:timers/promises';
import {configure, fireEvent, render} from '@testing-library/react-native';
import {Profiler} from 'react';
import {SCREENS} from '@navigations/screens';
import App from '../../../App';
import {eventually, setUpWorld as setUpWithoutScreens} from './world';

export {eventually, useFakeTimers} from './world';

configure({asyncUtilTimeout: 15_000});

// Compiling a screen can take seconds, which mustn't count against a test's time limits.
Object.values(SCREENS).forEach(load => load());

const SCREEN = {
  frame: {x: 0, y: 0, width: 375, height: 812},
  insets: {top: 47, right: 0, bottom: 34, left: 0},
};

/** A browser draws a string that is outside `<Text>`, and a phone doesn't. */
function reportLooseText(node) {
  if (node?.type === 'Text') return;
  for (const child of node?.children ?? []) {
    if (typeof child !== 'string') reportLooseText(child);
    else console.error(`"${child}" is in a <${node.type}>, outside <Text>.`);
  }
}

/** Shows the whole app on `device`, and gives its `close`. */
export async function showApp(device, apiUrl) {
  let view = null;
  view = render(
    <Profiler id="app" onRender={() => reportLooseText(view?.toJSON())}>
      <App device={device} apiUrl={apiUrl} />
    </Profiler>,
  );
  // Nothing is drawn until the platform has reported the safe area.
  fireEvent(view.UNSAFE_getByType('RNCSafeAreaProvider'), 'insetsChange', {
    nativeEvent: SCREEN,
  });
  await eventually(() => view.getAllByText(/./));
  return {
    async close() {
      view.unmount();
      // The services finish writing to the phone's disk just after.
      await nextTurn();
    },
  };
}

/** Adds `renderApp`, which shows the whole app on a new phone. */
export function setUpWorld() {
  const world = setUpWithoutScreens();

  world.renderApp = options =>
    world.startPhone(options, ({device}) => showApp(device, world.url));
  return world;
}
