import {LIMITS} from '@punchwell/rules/limits';
import {CODES} from '@punchwell/rules/payCodes';
import {PAYROLL_FORMATS} from '@punchwell/rules/payrollFormats';
import {mapOf, media, named, string, whole} from '../../http/responses.js';
import {
  date,
  id,
  line,
  list,
  nullable,
  object,
  oneOf,
} from '../../http/schemas.js';
import {checkFile, makeFile} from './files.js';
import {XLSX_TYPE} from './formats/own.js';
import {MISSING_KINDS} from './missing.js';
import {readSettings, saveSettings} from './settings.js';

const tags = ['Payroll'];
const config = {access: 'runPayroll'};
const format = oneOf(Object.keys(PAYROLL_FORMATS));

const ofPeriod = {
  params: object({from: date}),
  querystring: object({}, {format: {...format, default: 'csv'}}),
};

const texts = names =>
  object(
    {},
    Object.fromEntries(
      names.map(name => [name, line({min: 0, ...LIMITS.name})]),
    ),
  );

const SETTING_NAMES = Object.values(PAYROLL_FORMATS).flatMap(each =>
  Object.keys(each.settings ?? {}),
);

const settings = named('FileSettings', {
  settings: mapOf(string),
  codes: mapOf(string),
});

const check = named('FileCheck', {
  missing: list(
    object({kind: oneOf(MISSING_KINDS), name: string, userId: nullable(id)}),
  ),
  byHand: list(
    object({
      userId: id,
      code: oneOf(CODES),
      jobId: nullable(id),
      minutes: whole,
      cause: oneOf(['negative', 'deleted']),
    }),
  ),
});

export default async function payrollFileRoutes(app, {ctx}) {
  app.get(
    '/pay-periods/:from/file',
    {
      config,
      exposeHeadRoute: false,
      schema: {
        summary: 'Gives a period as a file for payroll',
        description:
          'A vendor’s format needs a closed period. The header `Punchwell-By-Hand` counts the totals that its file can’t carry, which `GET /pay-periods/:from/file/check` lists.',
        tags,
        ...ofPeriod,
        response: {200: media('text/csv', 'text/plain', XLSX_TYPE)},
      },
    },
    async (request, reply) => {
      const {name, type, content, byHand} = await makeFile(ctx, request);
      return reply
        .type(type)
        .header('content-disposition', `attachment; filename="${name}"`)
        .header('punchwell-by-hand', byHand.length)
        .send(content);
    },
  );

  app.get(
    '/pay-periods/:from/file/check',
    {
      config,
      schema: {
        summary:
          'Says what a period’s file is `missing`, and what it leaves to enter `byHand`',
        tags,
        ...ofPeriod,
        response: {200: check},
      },
    },
    request => checkFile(ctx, request),
  );

  app.get(
    '/payroll-formats/:format',
    {
      config,
      schema: {
        summary: 'Gives a format’s settings, and its names for the pay codes',
        tags,
        params: object({format}),
        response: {200: settings},
      },
    },
    ({user, params}) => readSettings(ctx, user.orgId, params.format),
  );

  app.put(
    '/payroll-formats/:format',
    {
      config,
      schema: {
        summary:
          'Makes a format the organisation’s `payrollFormat`, and changes its settings',
        description:
          'What is left out stays as it is, and an empty text goes back to its preset.',
        tags,
        params: object({format}),
        body: object({}, {settings: texts(SETTING_NAMES), codes: texts(CODES)}),
        response: {200: settings},
      },
    },
    ({user, params, body}) =>
      saveSettings(ctx, user.orgId, params.format, body),
  );
}
