import {LANGUAGES, LIMITS} from '@punchwell/rules/limits';
import {IMPORT_FIELDS} from '@punchwell/rules/peopleImport';
import {Refusal} from '@punchwell/rules/refusal';
import {
  boolean,
  file,
  id,
  line,
  list,
  object,
  oneOf,
} from '../../../http/schemas.js';
import {IMPORT_ANSWER} from './answer.js';
import {importPeople} from './importing.js';

const upload = {
  tooLarge: 'import_too_large',
  limits: {
    files: 1,
    fileSize: LIMITS.importBytes.max,
    fields: LIMITS.siteIds.max + 30,
    fieldSize: LIMITS.importBytes.max,
  },
};

/** `['name=1', 'email=3']` as `{name: 1, email: 3}`. */
const readColumns = pairs =>
  Object.fromEntries(
    pairs.map(pair => {
      const [, field, number] = /^(\w+)=([1-9]\d{0,3})$/.exec(pair) ?? [];
      if (!IMPORT_FIELDS.includes(field))
        throw new Refusal('field_invalid', {field: 'columns'});
      return [field, Number(number)];
    }),
  );

export default async function importRoutes(app, {ctx}) {
  app.post(
    '/people/import',
    {
      config: {access: 'managePeople', upload},
      // A blank would count as left out, and whoever writes `?preview` wants nothing saved.
      async preValidation({query}) {
        if (query.preview === '') query.preview = true;
      },
      schema: {
        summary: 'Adds and updates people from a staff list, all or nothing',
        description: `The list is a CSV or .xlsx \`file\`, or pasted \`text\`, of at most ${LIMITS.importRows.max} rows. With \`preview\` nothing is saved. With \`invite\` the new people are mailed, in \`locale\`. Everyone in it is given \`siteIds\`. \`columns\`, such as \`name=1,email=3\`, \`hasHeadings\` and \`sheet\` replace what would be found. A list with no known headings is saved only with \`columns\`.`,
        tags: ['People and sites'],
        querystring: object({}, {preview: boolean}),
        body: object(
          {},
          {
            file,
            text: {type: 'string', maxLength: LIMITS.importBytes.max},
            preview: boolean,
            invite: boolean,
            locale: oneOf(LANGUAGES),
            siteIds: list(id, LIMITS.siteIds),
            columns: list(line({max: 30}), {max: IMPORT_FIELDS.length}),
            hasHeadings: boolean,
            sheet: {type: 'string', maxLength: LIMITS.name.max},
          },
        ),
        response: {200: IMPORT_ANSWER},
      },
    },
    request => {
      const {columns, ...asked} = {...request.body, ...request.query};
      return importPeople(ctx, request, {
        ...asked,
        columns: columns && readColumns(columns),
      });
    },
  );
}
