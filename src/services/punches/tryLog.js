import {LIMITS} from '@punchwell/rules/limits';
import {triesLeadingTo} from '@punchwell/rules/tries';
import {triesIn} from '@redux/trySelectors';

/** Notes each try to clock in, and what stopped it, for "Ask my manager". */
export function createTryLog({outbox, now}) {
  const noted = () => triesIn(outbox.notes());

  function begin(fields) {
    const earlier = triesLeadingTo(noted(), now()).slice(
      0,
      LIMITS.tries.max - 1,
    );
    outbox.note({tries: [...earlier, {...fields, at: now()}]});
  }

  function addToLast(fields) {
    const last = noted().at(-1);
    if (last)
      outbox.note({tries: [...noted().slice(0, -1), {...last, ...fields}]});
  }

  /** A selfie that is retaken is a new try, from the same place. */
  function stopped(error) {
    const last = noted().at(-1);
    const refusal = typeof error?.code === 'string' ? error.code : 'other';
    if (last?.refusal) begin({...last, refusal});
    else addToLast({refusal});
  }

  return {
    begin,
    addToLast,
    stopped,
    clear: () => outbox.note({tries: null}),
    /** Runs a step of the latest try, and notes why if it fails. */
    watch: step =>
      step().catch(error => {
        stopped(error);
        throw error;
      }),
  };
}
