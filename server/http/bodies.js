import formbody from '@fastify/formbody';
import multipart from '@fastify/multipart';
import {MOST_TURNED_STILLS} from '@punchwell/rules/faceCheck';
import {LIMITS} from '@punchwell/rules/limits';
import {Refusal} from '@punchwell/rules/refusal';

export const BODY_LIMIT_KB = 64;

/** For a body that may name everyone in a large organisation. */
export const HOLDERS_BODY_BYTES = 1024 * 1024;

const UPLOAD_LIMITS = {
  fileSize: LIMITS.photoBytes.max,
  files: 1 + MOST_TURNED_STILLS,
  fields: 10,
  fieldSize: 1024,
};

/** A field that the route declares as a list may be repeated. */
async function readUpload(request) {
  const declared = request.routeOptions.schema?.body?.properties ?? {};
  const fields = new Map();
  try {
    for await (const part of request.parts()) {
      const value = part.file ? await part.toBuffer() : part.value;
      const name = part.fieldname;
      const isList = declared[name]?.type === 'array';
      const isExpected = isList || (declared[name] && !fields.has(name));
      if (part.file && !isExpected) throw new Refusal('body_unreadable');
      fields.set(name, isList ? [...(fields.get(name) ?? []), value] : value);
    }
  } catch (error) {
    const isTooLarge = error.code === 'FST_REQ_FILE_TOO_LARGE';
    throw new Refusal(isTooLarge ? 'photo_too_large' : 'body_unreadable');
  }
  return Object.fromEntries(fields);
}

/** JSON, web forms and uploads all reach a route as a plain `request.body`. */
export function readBodies(app) {
  app.register(formbody);
  app.register(multipart, {limits: UPLOAD_LIMITS});

  // Many clients name JSON as the type of a request that has no body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser(
    'application/json',
    {parseAs: 'string'},
    (request, body, done) =>
      body === '' ? done(null, {}) : parseJson(request, body, done),
  );

  app.addHook('preValidation', async request => {
    if (request.isMultipart()) request.body = await readUpload(request);
    request.body ??= {};
  });
}
