import {isInPeriod} from './payPeriods.js';
import {addUp, negated} from './periodPay.js';

const FIELDS = ['date', 'code'];

/** What a person confirms: `{date, code, minutes}` of their own lines on a period's dates. */
export const figuresIn = (period, lines) =>
  addUp(
    lines.filter(({date}) => isInPeriod(period, date)),
    FIELDS,
  );

export const areSameFigures = (a, b) =>
  addUp([...a, ...negated(b)], FIELDS).length === 0;

/** `confirmed` or `disputed`, or `lapsed` once `figures` aren't those that the person saw. */
export const confirmationStatus = (confirmation, figures) =>
  areSameFigures(confirmation.figures, figures)
    ? confirmation.status
    : 'lapsed';
