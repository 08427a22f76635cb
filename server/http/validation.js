import {Refusal} from '@punchwell/rules/refusal';
import Ajv from 'ajv';
import {KINDS} from './kinds.js';

// Cleaning makes text shorter, such as by joining a letter and its accents, but not by more than this.
const MOST_SHRINKAGE = 4;
// For the kinds that have one form and so name no length, such as ids and dates.
const USUAL_LENGTH = 50;

const KEYWORDS = [
  {
    keyword: 'kind',
    modifying: true,
    validate(kind, value, {maxLength}, {parentData, parentDataProperty}) {
      if (typeof value !== 'string') return true;
      const typed = value.trim();
      // Cleaning is costly, so text that is far too long is left for `maxLength` to refuse.
      if (typed.length > MOST_SHRINKAGE * (maxLength ?? USUAL_LENGTH)) {
        return maxLength !== undefined;
      }
      const clean = KINDS[kind](typed);
      if (clean !== null) parentData[parentDataProperty] = clean;
      return clean !== null;
    },
  },
  {keyword: 'upload', schema: false, validate: ArrayBuffer.isView},
];

const createAjv = coerceTypes =>
  new Ajv({
    coerceTypes,
    keywords: KEYWORDS,
    removeAdditional: true,
    useDefaults: true,
    strictTypes: false,
    verbose: true,
    // It would take longer than it saves, on the first request to each route.
    code: {optimize: false},
  });
const [exact, converting] = [createAjv(false), createAjv(true)];

/** Takes out, at any depth, each field whose value only says that there is none. */
function dropBlanks(schema, data, blank) {
  if (Array.isArray(data) && schema.items) {
    data.forEach(item => dropBlanks(schema.items, item, blank));
  }
  for (const [name, part] of Object.entries(schema.properties ?? {})) {
    if (data?.[name] !== blank) dropBlanks(part, data?.[name], blank);
    else if (!part.nullable) delete data[name];
  }
}

/** In a change, null asks to clear a field. Only free text can be cleared, so the rest is refused. */
function clearTexts({properties}, changes) {
  for (const [name, {kind}] of Object.entries(properties)) {
    if (kind === 'text' && changes[name] === null) changes[name] = '';
  }
}

/** Reads yes and no as forms and other languages write them. */
function readBooleans({properties = {}}, data) {
  for (const [name, {type}] of Object.entries(properties)) {
    if (type !== 'boolean' || typeof data?.[name] !== 'string') continue;
    if (/^(true|yes|on|1)$/i.test(data[name])) data[name] = true;
    else if (/^(false|no|off|0)$/i.test(data[name])) data[name] = false;
  }
}

export const takesUpload = ({properties}) =>
  Object.values(properties).some(part => part.upload);

/**
 * Addresses and forms can only carry text, which is converted. JSON is taken as it is:
 * converting would read a null latitude as 0, and a null `active` as false.
 */
export function compileValidator({schema, method, httpPart}) {
  const isJson = httpPart === 'body' && !takesUpload(schema);
  let validate;
  return data => {
    validate ??= (isJson ? exact : converting).compile(schema);
    if (!isJson) readBooleans(schema, data);
    if (isJson && method === 'PATCH') clearTexts(schema, data);
    else dropBlanks(schema, data, isJson ? null : '');
    return validate(data) || {error: validate.errors};
  };
}

const REFUSALS_BY_KEYWORD = {
  required: 'field_required',
  minLength: 'field_required',
  minItems: 'field_required',
  maxLength: 'field_too_long',
  maxItems: 'field_too_many',
  minimum: 'field_too_small',
  maximum: 'field_too_large',
  enum: 'field_not_allowed',
  upload: 'field_not_file',
};

const REFUSALS_BY_KIND = {
  text: 'field_not_text',
  line: 'field_not_text',
  string: 'field_not_text',
  number: 'field_not_number',
  integer: 'field_not_whole',
  boolean: 'field_not_boolean',
  date: 'field_not_date',
  instant: 'field_not_instant',
  timeOfDay: 'field_not_time',
  email: 'email_invalid',
  code: 'code_invalid',
  pairingCode: 'pairing_code_invalid',
  dataCode: 'data_code_wrong',
  pin: 'pin_invalid',
  zone: 'time_zone_unknown',
};

function codeOf({keyword, data, parentSchema}) {
  if (keyword !== 'kind' && keyword !== 'type')
    return REFUSALS_BY_KEYWORD[keyword];
  const isBlank = data === null || data === '';
  return isBlank
    ? 'field_required'
    : REFUSALS_BY_KIND[parentSchema.kind ?? parentSchema.type];
}

/** The refusal for input that fails its schema, naming the field and the cause. */
export function refusalOfInput([error], part) {
  if (part === 'params') return new Refusal('not_found');
  const {missingProperty, limit, allowedValues} = error.params;
  const field = [...error.instancePath.split('/'), missingProperty]
    .filter(Boolean)
    .join('.');
  if (!field) return new Refusal('body_unreadable');
  return new Refusal(codeOf(error) ?? 'field_invalid', {
    field,
    limit,
    allowed: allowedValues?.join(', '),
  });
}
