import fastJson from 'fast-json-stringify';
import {list, nullable, object} from './schemas.js';

// The parts that response schemas are made of, beside those in schemas.js. A route's
// `schema.response` maps each status to what it answers, and only the fields named there go out.

export const string = {type: 'string'};
export const whole = {type: 'integer'};
export const decimal = {type: 'number'};

/** An object that the API's description lists once, under `title`. */
export const named = (title, required, optional) => ({
  title,
  ...object(required, optional),
});

/** An object with more fields than `base`, under a title of its own. */
export const extended = (title, base, fields) => ({
  ...base,
  title,
  properties: {...base.properties, ...fields},
  required: [...base.required, ...Object.keys(fields)],
});

/** An object whose keys vary, such as counts by kind. */
export const mapOf = values => ({type: 'object', additionalProperties: values});

/** An object that goes out whole. Never use it for a stored row. */
export const anyObject = mapOf(true);

/** One page of a list: `{[name], next}`. */
export const pageOf = (name, item) =>
  object({[name]: list(item), next: nullable(string)});

/** The answer with status 204. */
export const nothing = {type: 'null'};

/** A page or a file, which the route sends as text, bytes or a stream. */
export const media = (...types) => ({
  content: Object.fromEntries(types.map(type => [type, {schema: {}}])),
});

const refusal = named('Refusal', {
  code: string,
  message: string,
  details: anyObject,
});

/** Keeps a server from starting with a route that doesn't say what it answers. */
export function requireResponseSchemas(app) {
  // Compiled on first use, so that a server starts as quickly with many routes as with few.
  app.setSerializerCompiler(({schema}) => {
    let serialize;
    return data => (serialize ??= fastJson(schema))(data);
  });

  app.addHook('onRoute', route => {
    const {method, url, schema} = route;
    if (!schema?.response) {
      throw new Error(`${method} ${url} needs a schema.response`);
    }
    // Without a default, a status that the route doesn't list would go out unfiltered.
    const response = {default: refusal, ...schema.response};
    route.schema = {...schema, response};
  });
}
