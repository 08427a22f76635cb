const isObject = value => typeof value === 'object' && value !== null;

/** `value` without the fields that `model` lacks, at any depth. Lists keep all their items. */
export function limitedTo(model, value) {
  if (!isObject(model) || !isObject(value)) return value;
  if (Array.isArray(value)) {
    return value.map((item, i) => limitedTo(model[i], item));
  }
  return Object.fromEntries(
    Object.keys(model).map(key => [key, limitedTo(model[key], value[key])]),
  );
}
