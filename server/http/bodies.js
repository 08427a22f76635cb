import formbody from '@fastify/formbody';
import multipart from '@fastify/multipart';
import {MOST_TURNED_STILLS} from '@punchwell/rules/faceCheck';
import {LIMITS} from '@punchwell/rules/limits';
import {Refusal} from '@punchwell/rules/refusal';

export const BODY_LIMIT_KB = 64;

/** For a body that may name everyone in a large organisation. */
export const HOLDERS_BODY_BYTES = 1024 * 1024;

/** What a route takes, unless its `config.upload` says otherwise. */
const PHOTOS = {
  tooLarge: 'photo_too_large',
  limits: {
    fileSize: LIMITS.photoBytes.max,
    files: 1 + MOST_TURNED_STILLS,
    fields: 10,
    fieldSize: 1024,
  },
};

/** A list may repeat its field, with or without `[]`, or give its words in one, with commas or as JSON. */
const itemsIn = value =>
  typeof value === 'string'
    ? (value.match(/[^\s,"[\]]+/g) ?? [])
    : [value].flat();

async function readUpload(request) {
  const {schema, config} = request.routeOptions;
  const {limits, tooLarge} = config.upload ?? PHOTOS;
  const declared = schema?.body?.properties ?? {};
  const fields = new Map();
  let room = limits.files * limits.fileSize + BODY_LIMIT_KB * 1024;
  try {
    for await (const part of request.parts({limits})) {
      const value = part.file ? await part.toBuffer() : part.value;
      const name = part.fieldname.replace(/\[\]$/, '');
      const isList = declared[name]?.type === 'array';
      const isExpected = isList || (declared[name] && !fields.has(name));
      if (part.file && !isExpected) throw new Refusal('body_unreadable');
      room -= value?.length ?? 0;
      if (room < 0 || (config.upload && part.valueTruncated))
        throw new Refusal(tooLarge);
      fields.set(
        name,
        isList ? [...(fields.get(name) ?? []), ...itemsIn(value)] : value,
      );
    }
  } catch (error) {
    if (error instanceof Refusal) throw error;
    const isTooLarge = error.code === 'FST_REQ_FILE_TOO_LARGE';
    throw new Refusal(isTooLarge ? tooLarge : 'body_unreadable');
  }
  return Object.fromEntries(fields);
}

/** JSON, web forms and uploads all reach a route as a plain `request.body`. */
export function readBodies(app) {
  app.register(formbody);
  app.register(multipart);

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
