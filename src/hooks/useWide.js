import {useLayoutEffect, useSyncExternalStore} from 'react';
import {Dimensions} from 'react-native';
import {WIDE_FROM} from '@constants/layout';

const measure = () => Dimensions.get('window').width >= WIDE_FROM;

const listeners = new Set();
let wide = measure();
let holds = 0;

function update() {
  if (holds === 0 && wide !== measure()) {
    wide = !wide;
    listeners.forEach(listener => listener());
  }
}
Dimensions.addEventListener('change', update);

function subscribe(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export const isWide = () => wide;

/** Whether the window has the desk layout: side navigation, tables, and a list beside its detail. */
export default function useWide() {
  return useSyncExternalStore(subscribe, isWide);
}

/** Puts off a change of layout, which could take the caller off the screen with what was typed in it. */
export function useHeldLayout() {
  useLayoutEffect(() => {
    holds += 1;
    return () => {
      holds -= 1;
      update();
    };
  }, []);
}
