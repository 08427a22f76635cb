/** What a column of a staff list can be used for, in the order that the app offers them. */
export const IMPORT_FIELDS = [
  'name',
  'firstName',
  'middleName',
  'lastName',
  'secondLastName',
  'email',
  'otherEmail',
  'payrollId',
  'sites',
  'jobs',
  'status',
  'leftOn',
];

/** Whether `columns`, as `{field: number}`, can name a new person. */
export const hasNames = columns =>
  ['name', 'firstName', 'lastName'].some(field => field in columns);
