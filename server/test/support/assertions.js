import assert from 'node:assert/strict';
import {REFUSALS} from '@punchwell/rules/refusal';

/** Asserts that a call succeeded, and gives its body. */
export async function ok(call) {
  const {status, body} = await call;
  assert.ok(status < 300, `${status} ${JSON.stringify(body)}`);
  return body;
}

/** Asserts that a call was refused with `code` and a whole message, and gives the refusal. */
export async function refused(call, code) {
  const {status, body} = await call;
  assert.deepEqual(
    {status, code: body.code},
    {status: REFUSALS[code].status, code},
  );
  assert.doesNotMatch(body.message, /\{\{/);
  return body;
}
