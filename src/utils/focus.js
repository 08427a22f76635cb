import {Platform} from 'react-native';

// Only a browser has a keyboard focus that the app must move. A phone's system moves its own.
const page = Platform.OS === 'web' ? globalThis.document : null;

const CONTROLS = 'button:enabled, input:enabled, [tabindex="0"]';
const FIELDS = 'input:read-write, textarea:read-write';

const isLost = () => page.activeElement === page.body;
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
  return () =>
    trail.forEach((each, depth) => {
      if (isLost() && each.isConnected) {
        focus(depth === 0 ? each : each.querySelector(CONTROLS));
      }
    });
}

let dropped = null;

/**
 * For an effect in the `header` of a screen, which may take another's place in its pane, as when a
 * control changes the view. The focus passes to the control of the same name, or else to the pane.
 */
export function takeOverFocus(header) {
  const pane = page && header.closest('[tabindex="-1"]');
  if (!pane) return undefined;
  if (dropped?.pane === pane && isLost()) {
    const named = [...header.querySelectorAll('[aria-label]')];
    focus(named.find(({ariaLabel}) => ariaLabel === dropped.name));
    if (isLost()) focus(pane);
  }
  return () => {
    if (pane.contains(page.activeElement)) {
      dropped = {pane, name: page.activeElement.ariaLabel};
      Promise.resolve().then(() => (dropped = null));
    }
  };
}

/** Whether a key was pressed in the view that handles it, rather than in a dialog that it has opened. */
export const isOwnKey = ({currentTarget, target}) =>
  currentTarget.contains(target);
