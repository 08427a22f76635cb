import {LIMITS} from '@punchwell/rules/limits';
import {fullName, namesAfter} from '@punchwell/rules/names';
import {comparable} from '@punchwell/rules/words';
import {matchPeople} from './matching.js';
import {idKey, isWithin, mergeRows} from './merging.js';

const MOST_UNKNOWN = 10;

/** Finds sites or jobs by the names in a cell, and keeps count of the names that are `unknown`. */
function finderOf(records) {
  const open = records.filter(({retired}) => !retired);
  const ids = new Map(open.map(({id, name}) => [comparable(name), id]));
  const unknown = new Set();
  const found = new Map();
  function idsIn(cell) {
    const names = ids.has(comparable(cell))
      ? [cell]
      : cell.split(/\s*(?::::|[,;|/])\s*/).filter(comparable);
    names
      .filter(name => !ids.has(comparable(name)))
      .forEach(name => unknown.add(name));
    return names.map(name => ids.get(comparable(name))).filter(Boolean);
  }
  return {
    find: cells =>
      cells.flatMap(
        cell => found.get(cell) ?? found.set(cell, idsIn(cell)).get(cell),
      ),
    unknown: () => [...unknown].slice(0, MOST_UNKNOWN),
  };
}

const joined = (had, more, {max}) =>
  [...new Set([...had, ...more])].slice(0, Math.max(max, had.length));

const givenNames = ({name, firstName, lastName}) =>
  firstName ? {firstName, lastName} : {name};

/** A name that says no more than the one they have, in whatever letter case, changes nothing. */
function newNames(user, listed) {
  const saysMore = name =>
    !isWithin(listed.name, name) &&
    comparable(name) !== comparable(listed.name);
  const isNew = listed.name && [user.name, fullName(user)].every(saysMore);
  return isNew ? namesAfter(user, givenNames(listed)) : {};
}

function changesTo(user, listed, {siteIds, jobIds}) {
  const more = {
    siteIds: joined(user.siteIds, siteIds, LIMITS.siteIds),
    jobIds: joined(user.jobIds, jobIds, LIMITS.jobIds),
  };
  const hasNewId = listed.payrollId && idKey(listed) !== idKey(user);
  return {
    ...newNames(user, listed),
    ...(hasNewId && {payrollId: listed.payrollId}),
    ...Object.fromEntries(
      Object.entries(more).filter(
        ([field, ids]) => ids.length > user[field].length,
      ),
    ),
  };
}

/**
 * What importing some rows would do. Each of `people` has its `rows`, the `user` that it is (if it
 * isn't new), the `fields` to store and perhaps a `note`. Nothing is ever taken away from anyone.
 */
export function planImport(rows, {users, sites, jobs, siteIds}) {
  const [siteFinder, jobFinder] = [sites, jobs].map(finderOf);
  const {people: listedPeople, skipped} = mergeRows(rows);
  const people = [];

  for (const {listed, user, skip, hasNamesake} of matchPeople(
    listedPeople,
    users,
  )) {
    if (skip) {
      listed.rows.forEach(row => skipped.push({row, name: listed.name, skip}));
      continue;
    }
    const places = {
      siteIds: joined(siteFinder.find(listed.sites), siteIds, LIMITS.siteIds),
      jobIds: joined([], jobFinder.find(listed.jobs), LIMITS.jobIds),
    };
    const {email, payrollId} = listed;
    people.push(
      user
        ? {
            rows: listed.rows,
            user,
            fields: changesTo(user, listed, places),
            note: email && email !== user.email ? 'email_kept' : null,
          }
        : {
            rows: listed.rows,
            fields: {
              ...namesAfter(null, givenNames(listed)),
              email,
              payrollId,
              ...places,
            },
            note: hasNamesake ? 'namesake' : null,
          },
    );
  }
  return {
    people,
    skipped: skipped.sort((a, b) => a.row - b.row),
    unknownSites: siteFinder.unknown(),
    unknownJobs: jobFinder.unknown(),
  };
}
