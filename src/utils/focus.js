import {Platform} from 'react-native';

// Only a browser has a keyboard focus that the app must move. A phone's system moves its own.
const page = Platform.OS === 'web' ? globalThis.document : null;

const CONTROLS = 'button:enabled, input:enabled, [tabindex="0"]';
const FIELDS = 'input:read-write, textarea:read-write';

const focus = element => element?.focus({preventScroll: true});

/** Moves the focus to `view`, unless it is inside it already. */
export function focusInto(view) {
  if (page && view && !view.contains(page.activeElement)) focus(view);
}

/** Moves the focus to the first field in `view`, if it has one. */
export function focusFirstField(view) {
  if (page && view) focus(view.querySelector(FIELDS));
}

/**
 * Notes where the focus is. The function that it gives puts a lost focus back there or, if that
 * control has gone, on the nearest one.
 */
export function rememberFocus() {
  const trail = [];
  let element = page?.activeElement;
  for (; element && element !== page.body; element = element.parentElement) {
    trail.push(element);
  }
  const isLost = () => page.activeElement === page.body;
  return () =>
    trail.forEach((each, depth) => {
      if (isLost() && each.isConnected) {
        focus(depth === 0 ? each : each.querySelector(CONTROLS));
      }
    });
}

let handedOn = null;

/**
 * For an effect in a `view` that may be replaced by its like, as a header is when its own control
 * changes the screen. The focus passes to the control of the same name in the new one.
 */
export function takeOverFocus(view) {
  if (!page) return undefined;
  if (handedOn) {
    const named = [...view.querySelectorAll('[aria-label]')];
    focus(named.find(control => control.ariaLabel === handedOn));
  }
  return () => {
    if (view.contains(page.activeElement)) {
      handedOn = page.activeElement.ariaLabel;
      Promise.resolve().then(() => (handedOn = null));
    }
  };
}

/** Whether a key was pressed in the view that handles it, rather than in a dialog that it has opened. */
export const isOwnKey = ({currentTarget, target}) =>
  currentTarget.contains(target);
