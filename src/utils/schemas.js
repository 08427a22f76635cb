import {LIMITS} from '@punchwell/rules/limits';
import * as yup from 'yup';
import i18n from '@translations/i18n';

/** A yup message, worded when it is needed so that it follows the language. */
export const message = (key, values) => () => i18n.t(key, values);

const REQUIRED = message('common.form.required');

export const optionalText = ({max}) =>
  yup.string().trim().max(max, message('common.form.tooLong', {max}));

export const requiredText = (limit, whenBlank = REQUIRED) =>
  optionalText(limit).required(whenBlank);

export const reasonText = () =>
  requiredText(LIMITS.reason, message('common.form.reasonRequired'));

export const optionalEmail = () =>
  optionalText(LIMITS.email)
    .lowercase()
    .matches(/^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/, {
      excludeEmptyString: true,
      message: message('common.form.email'),
    });

export const emailAddress = () =>
  optionalEmail().required(message('common.form.email'));

export const requiredChoice = () =>
  yup.mixed().required(message('common.form.choose'));

/** A number as people type it, with a decimal comma or point. NaN if it is anything else. */
export function parseNumber(typed, {integer} = {}) {
  const text = String(typed).trim().replace('−', '-');
  if (integer && /^[1-9]\d{0,2}([.,\s]\d{3})+$/.test(text)) {
    return Number(text.replace(/\D/g, ''));
  }
  return /^[-+]?(\d+([.,]\d*)?|[.,]\d+)$/.test(text)
    ? Number(text.replace(',', '.'))
    : NaN;
}

export function numberIn({min, max}, {integer} = {}) {
  const range = message('common.form.range', {min, max});
  const schema = yup
    .number()
    .transform((value, typed) => parseNumber(typed, {integer}))
    .typeError(message('common.form.number'))
    .required(REQUIRED)
    .min(min, range)
    .max(max, range);
  return integer ? schema.integer(message('common.form.integer')) : schema;
}
