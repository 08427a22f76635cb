import {IMPORT_FIELDS} from '@punchwell/rules/peopleImport';
import {named, string, whole} from '../../../http/responses.js';
import {
  boolean,
  id,
  list,
  nullable,
  object,
  oneOf,
} from '../../../http/schemas.js';
import {translator} from '../../../translations/index.js';

const SHOWN = {
  name: string,
  payrollId: nullable(string),
  siteIds: list(id),
  jobIds: list(id),
};

export const IMPORT_ANSWER = named('PeopleImport', {
  people: list(
    named('ImportedPerson', {
      id: nullable(id),
      outcome: oneOf(['new', 'changed', 'unchanged']),
      rows: list(whole),
      ...SHOWN,
      email: nullable(string),
      was: object({}, SHOWN),
      note: nullable(string),
    }),
  ),
  skipped: list(
    named('SkippedRow', {
      row: whole,
      name: string,
      reason: string,
      message: string,
    }),
  ),
  invited: whole,
  unknownSites: list(string),
  unknownJobs: list(string),
  sheets: list(string),
  sheet: nullable(string),
  hasHeadings: boolean,
  isGuess: boolean,
  headings: list(string),
  columns: object(
    {},
    Object.fromEntries(IMPORT_FIELDS.map(field => [field, whole])),
  ),
});

function describePerson({id: newId = null, rows, user, fields, note}, say) {
  const {
    id: personId = newId,
    name,
    email,
    payrollId,
    siteIds,
    jobIds,
  } = {...user, ...fields};
  const changed = user ? Object.keys(fields) : [];
  const wasOf = field => [field, user[field]];
  let outcome = 'new';
  if (user) outcome = changed.length > 0 ? 'changed' : 'unchanged';
  return {
    id: personId,
    outcome,
    rows,
    name,
    email,
    payrollId,
    siteIds,
    jobIds,
    was: Object.fromEntries(
      changed
        .filter(field => field in SHOWN && fields[field] !== user[field])
        .map(wasOf),
    ),
    note: note && say(`notes.${note}`),
  };
}

/** The answer to an import or its preview, with each reason in words. */
export function describeImport(
  {rows, ...read},
  {people, skipped, ...plan},
  language,
) {
  const t = translator(language);
  // Thousands of rows share a few texts.
  const said = new Map();
  function say(key, details) {
    const known = key + JSON.stringify(details);
    if (!said.has(known))
      said.set(known, t(`team.import.${key}`, {replace: details}));
    return said.get(known);
  }
  return {
    ...read,
    invited: 0,
    ...plan,
    people: people.map(person => describePerson(person, say)),
    skipped: skipped.map(({row, name, skip: {reason, details}}) => ({
      row,
      name,
      reason,
      message: say(`skipped.${reason}`, details),
    })),
  };
}
