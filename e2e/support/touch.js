import {waitUntilStill} from './display.js';

const ROLES = [
  'button',
  'tab',
  'link',
  'radio',
  'switch',
  'checkbox',
  'menuitem',
];

/** Finds and works things as a person does: by what they say. */
export function createTouch(page) {
  // An open sheet covers the screen behind it.
  const front = page.locator('#root, [aria-modal=true]').last();

  const control = name =>
    ROLES.map(role => front.getByRole(role, {name, exact: true}))
      .reduce((any, each) => any.or(each))
      .first();
  // A tab that isn't chosen stays in the page, behind the one that is.
  const uncovered = page.locator(':visible:not([aria-hidden=true] *)');
  const text = words => page.getByText(words).and(uncovered).first();
  const field = label =>
    front
      .getByLabel(label)
      .and(page.locator('input:visible, textarea:visible'))
      .first();

  async function tap(name) {
    const isOnSheet = await control(name).evaluate(
      element => element.closest('[aria-modal=true]') !== null,
    );
    // A sheet is at rest for a moment before it slides in, and a tap aimed then would miss.
    if (isOnSheet) await waitUntilStill(page);
    await control(name).tap();
  }

  return {
    control,
    text,
    field,
    tap,
    fill: (label, value) => field(label).fill(value),
    see: words => text(words).waitFor(),
    gone: words => text(words).waitFor({state: 'detached'}),
  };
}
