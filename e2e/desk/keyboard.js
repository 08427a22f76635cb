import assert from 'node:assert/strict';
import {eventually} from '../support/index.js';

const MOST_STOPS = 60;

/** Works a page with keys alone. */
export function createKeyboard(page) {
  const focused = () =>
    page.evaluate(() => {
      const control = document.activeElement;
      const {outlineStyle, outlineWidth} = getComputedStyle(control);
      return {
        name: (control.ariaLabel ?? control.innerText).replace(/\s+/g, ' '),
        isHidden:
          !control.checkVisibility() ||
          Boolean(control.closest('[aria-hidden=true]')),
        // A field shows the focus by its border.
        isMarked:
          control.matches('input, textarea, body') ||
          (outlineStyle !== 'none' && outlineWidth !== '0px'),
      };
    });

  /** Presses Tab until the focus is on `name`. Every stop on the way must be seen to have it. */
  async function tabTo(name, key = 'Tab') {
    const passed = [];
    while (passed.length < MOST_STOPS) {
      await page.keyboard.press(key);
      const stop = await focused();
      assert.ok(!stop.isHidden, `“${stop.name}” is hidden, and took the focus`);
      assert.ok(stop.isMarked, `“${stop.name}” doesn’t show the focus`);
      if (name.test(stop.name) && stop.name.length < 80) return passed;
      passed.push(stop.name.slice(0, 40));
    }
    assert.fail(`Tab never reached ${name}: ${passed.join(' | ')}`);
  }

  return {
    tabTo,
    tabBackTo: name => tabTo(name, 'Shift+Tab'),
    press: key => page.keyboard.press(key),
    type: text => page.keyboard.type(text),
    isOn: name =>
      eventually(async () => assert.match((await focused()).name, name)),
  };
}
