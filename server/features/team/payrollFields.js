import {LIMITS} from '@punchwell/rules/limits';
import {comparableId, namesAfter} from '@punchwell/rules/names';
import {Refusal} from '@punchwell/rules/refusal';

async function checkedPayrollId(w, personId, payrollId) {
  if (!payrollId) return null;
  const others = await w.tx.list(
    'users',
    {orgId: w.orgId, id: {not: personId}, payrollId: {not: null}},
    {columns: ['name', 'payrollId']},
  );
  const holder = others.find(
    other => comparableId(other.payrollId) === comparableId(payrollId),
  );
  if (holder)
    throw new Refusal('payroll_id_taken', {
      field: 'payrollId',
      name: holder.name,
    });
  return payrollId;
}

/** The names and payroll id to store for what was `asked`. `before` is null for a new person. */
export async function payrollFieldsAfter(w, before, asked) {
  const fields = namesAfter(before, asked);
  const {max: limit} = LIMITS.name;
  if (!fields.name) throw new Refusal('field_required', {field: 'name'});
  if ([...fields.name].length > limit)
    throw new Refusal('field_too_long', {field: 'name', limit});
  if ('payrollId' in asked) {
    fields.payrollId = await checkedPayrollId(
      w,
      before?.id ?? null,
      asked.payrollId,
    );
  }
  return fields;
}
