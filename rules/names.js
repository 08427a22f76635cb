// These belong to the last name that follows them.
const PARTICLES = /^(al|da|de|del|der|di|do|dos|el|la|las|le|los|van|von)$/i;
const SUFFIXES = /^(jr|sr|ii|iii|iv)\.?$/i;

function splitName(name) {
  const words = name.replace(/,/g, '').split(' ');
  let start = words.length - 1;
  if (start > 1 && SUFFIXES.test(words[start])) start -= 1;
  while (start > 1 && PARTICLES.test(words[start - 1])) start -= 1;
  return {
    firstName: words.slice(0, start).join(' '),
    lastName: words.slice(start).join(' '),
  };
}

/** A person's `{firstName, lastName}` for payroll: as the employer gave them, or else as their name suggests. */
export const payrollNames = ({name, firstName, lastName}) =>
  firstName || lastName
    ? {firstName: firstName ?? '', lastName: lastName ?? ''}
    : splitName(name);

export const fullName = ({firstName, lastName}) =>
  [firstName, lastName].filter(Boolean).join(' ');

/**
 * The `{name, firstName, lastName}` to store once `asked` has changed some of them. The name and
 * its parts follow each other, unless the person goes by another name than payroll's.
 */
export function namesAfter(before, asked) {
  const parts = before ? payrollNames(before) : {};
  const areTied = !before || fullName(parts) === before.name;
  const {name = before?.name} = asked;
  if (!('firstName' in asked || 'lastName' in asked)) {
    const isRenamed = areTied && name !== before?.name;
    return {name, ...(isRenamed && {firstName: null, lastName: null})};
  }
  const given = {...parts, ...asked};
  return {
    name: asked.name ?? ((areTied && fullName(given)) || name),
    firstName: given.firstName || null,
    lastName: given.lastName || null,
  };
}

/** Payrolls pad an id with zeros, and ignore its letter case. */
export const comparableId = payrollId =>
  payrollId.toLowerCase().replace(/^0+/, '');
