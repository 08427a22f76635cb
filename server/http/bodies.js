import formbody from '@fastify/formbody';
import multipart from '@fastify/multipart';
import {LIMITS} from '@punchwell/rules/limits';
import {Refusal} from '@punchwell/rules/refusal';

export const BODY_LIMIT_KB = 64;

const UPLOAD_LIMITS = {
  fileSize: LIMITS.photoBytes.max,
  files: 1,
  fields: 10,
  fieldSize: 1024,
};

async function readUpload(request) {
  const fields = [];
  try {
    for await (const part of request.parts()) {
      const value = part.file ? await part.toBuffer() : part.value;
      fields.push([part.fieldname, value]);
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
