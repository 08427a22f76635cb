import Ajv from 'ajv';
import {KINDS} from '../../server/http/kinds.js';

const ajv = new Ajv({
  removeAdditional: true,
  strictTypes: false,
  validateSchema: false,
  code: {optimize: false},
  keywords: [
    {
      keyword: 'kind',
      type: 'string',
      validate: (kind, value) => KINDS[kind](value) === value,
    },
  ],
});

/**
 * Fails any answer that doesn't fit its route's schema. The serializer alone would convert it
 * silently, so that a null went out as 0, '' or false.
 */
export function checkResponses(app) {
  app.addHook('preSerialization', async (request, {statusCode}, payload) => {
    const {method, url, schema} = request.routeOptions;
    if (statusCode >= 400) return;
    const answer = `The ${statusCode} answer of ${method} ${url}`;
    const expected = schema.response[statusCode];
    if (!expected?.type) throw new Error(`${answer} has no JSON schema`);
    if (!ajv.validate(expected, JSON.parse(JSON.stringify(payload)))) {
      throw new Error(`${answer} doesn’t fit its schema: ${ajv.errorsText()}`);
    }
  });
}
