import {comparableId} from '@punchwell/rules/names';
import {comparable, plainWords} from '@punchwell/rules/words';

export const wordsOf = name => plainWords(name.replace(/['’ʼ]/g, ''));

/** The same whether the last name is written first or last. "José María Gil" still isn't "María José Gil". */
export function nameKey(name) {
  const words = wordsOf(name);
  const start = words.indexOf(words.toSorted()[0]);
  return [...words.slice(start), ...words.slice(0, start)].join(' ');
}

export const idKey = ({payrollId}) =>
  payrollId ? comparableId(payrollId) : null;

const differ = (a, b) => Boolean(a && b) && a !== b;

export const haveOtherIds = (a, b) => differ(idKey(a), idKey(b));

/** Whether a payroll id or an address shows that these are two people. */
export const areApart = (a, b) =>
  haveOtherIds(a, b) || differ(a.email, b.email);

/** Whether a name is the other, or a part of it, as "Ana" is of "Ana Ruiz". */
export function isWithin(name, other) {
  if (name === other) return true;
  const [part, whole] = [name, other].map(wordsOf);
  return part.length < whole.length
    ? part.every(word => whole.includes(word))
    : nameKey(name) === nameKey(other);
}

const generationOf = name =>
  wordsOf(name).find(word => /^(jr|sr|ii|iii|iv|hijo)$/.test(word));

/** "Lee King" and "Lee King Jr." may share a mailbox. */
export const areParentAndChild = (name, other) =>
  Boolean(name && other) && generationOf(name) !== generationOf(other);

export function addTo(index, key, item) {
  if (index.has(key)) index.get(key).push(item);
  else index.set(key, [item]);
}

const areAlike = (a, b) =>
  !a.name || !b.name || isWithin(a.name, b.name) || isWithin(b.name, a.name);

// Keeps a list quick in which thousands have one name.
export const MOST_NAMESAKES = 20;

/**
 * Joins the rows of each person. Answers with `people`, each a row with its name's `key` and the
 * `rows` that it stands for, and with the rows that have a `skip`.
 */
export function mergeRows(rows) {
  // One list writes its names one way round, so in it "James Thomas" isn't "Thomas James".
  const [byId, byEmail, byName] = [new Map(), new Map(), new Map()];
  const people = [];
  const skipped = rows.filter(({skip}) => skip);

  /** The person of an earlier row, a reason to skip this one, or nothing if it is someone new. */
  function place(row) {
    const [withId, withEmail] = [byId.get(idKey(row)), byEmail.get(row.email)];
    const taken = (reason, {rows: [other]}) => ({
      skip: {reason, details: {other}},
    });
    if (withId && !areAlike(row, withId)) return taken('id_repeated', withId);
    if (withEmail && withEmail !== withId) {
      const isSame =
        !withId &&
        areAlike(row, withEmail) &&
        !haveOtherIds(row, withEmail) &&
        !areParentAndChild(row.name, withEmail.name);
      if (!isSame) return taken('email_repeated', withEmail);
    }
    if (withId ?? withEmail) return {person: withId ?? withEmail};

    const namesakes = (byName.get(comparable(row.name)) ?? [])
      .slice(0, MOST_NAMESAKES)
      .filter(
        each => !areApart(row, each) && !differ(row.initial, each.initial),
      );
    if (namesakes.length < 2) return {person: namesakes[0]};
    return row.email || row.payrollId ? {} : {skip: {reason: 'name_shared'}};
  }

  // Rows that say who they are go first, so that the order of the list makes no difference.
  const certainty = ({payrollId, email}) =>
    2 * Boolean(payrollId) + Boolean(email);
  const usable = rows
    .filter(({skip}) => !skip)
    .map(row => ({...row, key: nameKey(row.name)}))
    .sort((a, b) => certainty(b) - certainty(a));
  for (const row of usable) {
    const {skip, person = {...row, rows: [], sites: [], jobs: []}} = place(row);
    if (skip) {
      skipped.push({...row, skip});
      continue;
    }
    if (person.rows.length === 0) {
      people.push(person);
      if (row.name) addTo(byName, comparable(row.name), person);
    }
    person.rows.push(row.row);
    person.sites.push(...row.sites);
    person.jobs.push(...row.jobs);
    person.email ??= row.email;
    person.payrollId ??= row.payrollId;
    if (row.name.length > person.name.length && row.key !== person.key) {
      const {name, firstName, lastName, key} = row;
      Object.assign(person, {name, firstName, lastName, key});
      addTo(byName, comparable(name), person);
    }
    if (person.payrollId) byId.set(idKey(person), person);
    if (person.email) byEmail.set(person.email, person);
  }
  people.forEach(person => person.rows.sort((a, b) => a - b));
  return {people: people.sort((a, b) => a.rows[0] - b.rows[0]), skipped};
}
