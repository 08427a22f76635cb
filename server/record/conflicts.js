import {Refusal} from '@punchwell/rules/refusal';

const plain = value =>
  JSON.stringify(Array.isArray(value) ? [...value].sort() : value);

const differing = (row, values) =>
  Object.keys(values).filter(name => plain(row[name]) !== plain(values[name]));

/**
 * Refuses a form's `changes` to a row that someone else has changed since the form opened. `was`
 * holds the values that it opened with. A row that is just as the changes would leave it passes, so
 * that a save whose answer was lost can be sent again.
 */
export function checkUnchanged(row, was = {}, changes = {}) {
  const wanted = Object.fromEntries(
    Object.keys(was).map(name => [
      name,
      name in changes ? changes[name] : was[name],
    ]),
  );
  const fields = differing(row, was);
  if (fields.length > 0 && differing(row, wanted).length > 0) {
    throw new Refusal('changed_meanwhile', {fields});
  }
}
