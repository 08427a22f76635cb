import {fullName} from '@punchwell/rules/names';
import {
  MOST_NAMESAKES,
  addTo,
  areApart,
  areParentAndChild,
  haveOtherIds,
  idKey,
  isWithin,
  nameKey,
  wordsOf,
} from './merging.js';

const namesOf = user => [user.name, fullName(user)].filter(Boolean);

// What makes a brother's name his sister's: Daniel and Daniela, Paul and Pauline.
const FEMININE = /^([ae]|[ln][ae]|in[ae])$/;

/** As "Sam" is for "Samuel". */
const isShortFor = (short, long) =>
  long.startsWith(short) && !FEMININE.test(long.slice(short.length));

/** A family may share a last name and a mailbox, so a new name must keep the given ones. */
function keepsGivenNames(name, other) {
  const [a, b] = [name, other].map(wordsOf);
  const [[x = ''], [y = '']] = [a, b];
  // "María José Gil" and "María Elena Gil".
  const differInMiddle =
    a.length > 2 && b.length > 2 && a[1] !== b[1] && a.at(-1) === b.at(-1);
  return !differInMiddle && (isShortFor(x, y) || isShortFor(y, x));
}

const couldBe = (listed, user) =>
  !listed.name ||
  namesOf(user).some(
    name =>
      isWithin(listed.name, name) ||
      keepsGivenNames(listed.name, name) ||
      isWithin(name, listed.name),
  );

/** An address alone is weaker proof than an id: with another id, the name must be the same. */
const couldOwnAddress = (listed, user) =>
  haveOtherIds(listed, user)
    ? namesOf(user).some(name => nameKey(name) === listed.key)
    : couldBe(listed, user) &&
      !namesOf(user).every(name => areParentAndChild(listed.name, name));

const skip = (reason, details) => ({skip: {reason, details}});

/**
 * Finds each listed person among the `users`: by payroll id, then address, then a name that nobody
 * shares. Gives each a `user`, a `skip`, or neither if they are new.
 *
 * Hours follow an account, so a row that may be someone else's never changes one.
 */
export function matchPeople(listedPeople, users) {
  const indexOn = keyOf =>
    new Map(users.filter(keyOf).map(user => [keyOf(user), user]));
  const [byId, byEmail] = [indexOn(idKey), indexOn(user => user.email)];
  const listedIds = new Set(listedPeople.map(idKey).filter(Boolean));
  const claims = new Map();

  function claim(listed, user) {
    if (claims.has(user))
      return skip('listed_twice', {
        name: user.name,
        other: claims.get(user).rows[0],
      });
    claims.set(user, listed);
    return user.active ? {user} : skip('deactivated');
  }

  function byIdentifiers(listed) {
    const [withId, withEmail] = [
      byId.get(idKey(listed)),
      byEmail.get(listed.email),
    ];
    if (withId && withId === withEmail) return claim(listed, withId);
    if (withId) {
      if (!couldBe(listed, withId))
        return skip('id_taken', {name: withId.name});
      return withEmail
        ? skip('email_taken', {name: withEmail.name})
        : claim(listed, withId);
    }
    if (!withEmail) return null;
    if (!couldOwnAddress(listed, withEmail))
      return skip('email_taken', {name: withEmail.name});
    const isMixedUp =
      haveOtherIds(listed, withEmail) && listedIds.has(idKey(withEmail));
    return isMixedUp
      ? skip('id_elsewhere', {name: withEmail.name})
      : claim(listed, withEmail);
  }

  const found = listedPeople.map(byIdentifiers);

  const [unclaimed, inList] = [new Map(), new Map()];
  for (const user of users.filter(each => !claims.has(each))) {
    new Set(namesOf(user).map(nameKey)).forEach(key =>
      addTo(unclaimed, key, user),
    );
  }
  listedPeople.forEach(listed => addTo(inList, listed.key, listed));

  function byName(listed) {
    if (!listed.name) return skip('no_name');
    const {key} = listed;
    const namesakes = unclaimed.get(key) ?? [];
    if (namesakes.length === 1 && inList.get(key).length === 1) {
      const [user] = namesakes;
      return haveOtherIds(listed, user)
        ? {hasNamesake: true}
        : claim(listed, user);
    }
    if (
      namesakes.slice(0, MOST_NAMESAKES).some(user => !areApart(listed, user))
    )
      return skip('name_shared');
    return {hasNamesake: namesakes.length > 0 || inList.get(key).length > 1};
  }

  return listedPeople.map((listed, at) => ({
    listed,
    ...(found[at] ?? byName(listed)),
  }));
}
