import {REFUSALS, Refusal} from '@punchwell/rules/refusal';
import {refusalText} from '../translations/index.js';
import {BODY_LIMIT_KB} from './bodies.js';
import {refusalOfInput} from './validation.js';

/** Any error as a refusal. One that isn't the caller's doing is logged, and tells them nothing. */
export function toRefusal(error, log) {
  if (error instanceof Refusal) return error;
  if (error.validation) {
    return refusalOfInput(error.validation, error.validationContext);
  }
  if (error.statusCode === 413) {
    return new Refusal('body_too_large', {limit: BODY_LIMIT_KB});
  }
  if (error.statusCode < 500) return new Refusal('body_unreadable');
  log.error({err: error}, 'A request failed');
  return new Refusal('server_error');
}

export function sendRefusal(reply, refusal, language) {
  const {status, details} = refusal;
  // One case of a refusal may have a text of its own, and still go out under that refusal's code.
  const code = REFUSALS[refusal.code].sentAs ?? refusal.code;
  if (details.retryAfterSec) reply.header('retry-after', details.retryAfterSec);
  return reply
    .code(status)
    .removeHeader('content-disposition')
    .type('application/json; charset=utf-8')
    .send({code, message: refusalText(refusal, language), details});
}
