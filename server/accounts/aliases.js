import {fullName} from '@punchwell/rules/names';

// A person's `aliases` are their earlier names and addresses, oldest first, kept only so that
// erasure can find them in what people wrote. Each is `{name, email}`, and has `renamedTo` if
// someone else gave the name that followed.

const MOST_ALIASES = 20;

/** `changes` by `actor` to a person, plus a note of any name or address that they replace. */
export function withAlias({id, name, email, aliases}, changes, actor) {
  const after = {name, email, ...changes};
  if (after.name === name && after.email === email) return changes;
  const isGiven = after.name !== name && actor.id !== id;
  const alias = {name, email, ...(isGiven && {renamedTo: after.name})};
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
  const all = [...earlier.map(({name}) => name), present, onPayroll].filter(
    Boolean,
  );
  const first = earlier.length < MOST_ALIASES && all[0];
  const given = new Set([
    first,
    onPayroll,
    ...earlier.map(({renamedTo}) => renamedTo),
  ]);
  return [...new Set(all)].map(name => ({
    name,
    trusted: given.has(name) && [first, present, onPayroll].includes(name),
    isKnownAtWork: given.has(name) || name === present,
  }));
}
