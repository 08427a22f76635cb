/** An address at example.com, from a person's first name. */
export const emailOf = name =>
  `${name.split(' ')[0].normalize('NFD').replace(/\W/g, '')}@example.com`.toLowerCase();

export const LOGINS = [
  {key: 'employee', name: 'Sofía Reyes', label: 'Employee, ready to clock in'},
  {key: 'manager', name: 'Maya Okafor', label: 'Manager'},
  {key: 'newcomer', name: 'Noah Brandt', label: 'New employee, not enrolled'},
  {key: 'supervisor', name: 'Elena Marsh', label: 'Supervisor at West Loop'},
  {key: 'bookkeeper', name: 'Ruth Adler', label: 'Bookkeeper'},
].map(login => ({...login, email: emailOf(login.name)}));
