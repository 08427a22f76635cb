import {LIMITS} from '@punchwell/rules/limits';

// The parts that route schemas are made of. A `kind` is cleaned before it is checked (kinds.js).

export const id = {type: 'string', kind: 'id'};
export const instant = {type: 'string', kind: 'instant'};
export const date = {type: 'string', kind: 'date'};
export const timeOfDay = {type: 'string', kind: 'timeOfDay'};
export const timeZone = {type: 'string', kind: 'zone'};
export const code = {type: 'string', kind: 'code'};
export const pairingCode = {type: 'string', kind: 'pairingCode'};
export const dataCode = {type: 'string', kind: 'dataCode'};
export const pin = {type: 'string', kind: 'pin'};
export const boolean = {type: 'boolean'};

export const email = {
  type: 'string',
  kind: 'email',
  maxLength: LIMITS.email.max,
};

/** An uploaded file, which reaches the route as a Buffer. */
export const file = {upload: true};

/** Trimmed text, which may be empty or run over several lines. */
export const text = ({min = 0, max}) => ({
  type: 'string',
  kind: 'text',
  minLength: min,
  maxLength: max,
});

/** One line of trimmed text that isn't empty, such as a name. */
export const line = ({min = 1, max}) => ({...text({min, max}), kind: 'line'});

/** The caller's own name for one tap or one form, which makes sending it again harmless. */
export const clientId = line(LIMITS.clientId);

export const number = ({min, max} = {}) => ({
  type: 'number',
  minimum: min,
  maximum: max,
});

const INT_MAX = 2 ** 31 - 1;

export const integer = ({min = 0, max = INT_MAX} = {}) => ({
  ...number({min, max}),
  type: 'integer',
});

export const oneOf = values => ({type: typeof values[0], enum: values});

export const list = (items, {min, max} = {}) => ({
  type: 'array',
  items,
  minItems: min,
  maxItems: max,
});

export const nullable = part => ({
  ...part,
  nullable: true,
  ...(part.enum && {enum: [...part.enum, null]}),
});

/** Fields that aren't named are dropped before the route sees them. */
export const object = (required, optional) => ({
  type: 'object',
  properties: {...required, ...optional},
  required: Object.keys(required),
  additionalProperties: false,
});

/** Who is to have a site or a job, and who no longer. Everyone else stays as they are. */
export const holderChanges = {
  giveTo: list(id, LIMITS.holders),
  takeFrom: list(id, LIMITS.holders),
};

export const idParams = object({id});

export const rangeQuery = more =>
  object({from: date, to: date}, {userId: id, ...more});

export const pageQuery = rangeQuery({page: line({max: 100})});
