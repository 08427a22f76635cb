import {useSyncExternalStore} from 'react';
import {useStore} from 'react-redux';
import {useIsInView} from './usePane';

const ignore = () => () => {};

/**
 * Like `useSelector`, but a screen that is behind another doesn't follow the store, and catches up
 * when it is shown again. `select` must give the same value for the same state.
 */
export default function useSelectorInView(select) {
  const store = useStore();
  return useSyncExternalStore(useIsInView() ? store.subscribe : ignore, () =>
    select(store.getState()),
  );
}
