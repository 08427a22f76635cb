import {fullName} from '@punchwell/rules/names';

// A person's `aliases` are their earlier names and addresses, oldest first, kept so that erasure
// can find them in what people wrote, and so that a browser's sealed punches still open. Each is
// `{name, email}`. It has `renamedTo` if someone else gave the name that followed, `onPayroll` if
// they replaced payroll's name, and `proved` if its owner proved the address that followed.

const MOST_ALIASES = 20;

/** `changes` by `actor` to a person, plus a note of any name or address that they replace. */
export function withAlias(before, changes, actor, {proved} = {}) {
  const {id, name, email, aliases} = before;
  const after = {...before, ...changes};
  const isByAnother = actor.id !== id;
  const onPayroll =
    isByAnother && fullName(after) !== fullName(before) && fullName(before);
  if (after.name === name && after.email === email && !onPayroll)
    return changes;
  const alias = {
    name,
    email,
    ...(isByAnother && after.name !== name && {renamedTo: after.name}),
    ...(onPayroll && {onPayroll}),
    ...(proved && {proved}),
  };
  return {
    ...changes,
    aliases: [...(aliases ?? []), alias].slice(-MOST_ALIASES),
  };
}

/**
 * Each name that a person has had. One that they gave themselves may be any phrase, so it
 * `isKnownAtWork` only while they have it. `trusted` are the first and the present one, if the
 * employer gave them, and the one that payroll knows.
 */
export function namesOf({name: present, aliases, ...person}) {
  const onPayroll = fullName(person);
  const earlier = aliases ?? [];
  const payrollNames = [...earlier.map(alias => alias.onPayroll), onPayroll];
  const all = [
    ...earlier.map(({name}) => name),
    present,
    ...payrollNames,
  ].filter(Boolean);
  const first = earlier.length < MOST_ALIASES && all[0];
  const given = new Set([
    first,
    ...payrollNames,
    ...earlier.map(({renamedTo}) => renamedTo),
  ]);
  return [...new Set(all)].map(name => ({
    name,
    trusted: given.has(name) && [first, present, onPayroll].includes(name),
    isKnownAtWork: given.has(name) || name === present,
  }));
}
