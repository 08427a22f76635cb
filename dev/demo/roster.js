import {LOGINS} from './logins.js';

export const ORG = {
  name: 'Marlowe’s All-Night Diner',
  timeZone: 'America/Chicago',
};

export const SITES = {
  loop: {name: 'West Loop', lat: 41.8844, lng: -87.6487, radiusM: 100},
  logan: {name: 'Logan Square', lat: 41.9283, lng: -87.7069, radiusM: 150},
};

const nameOf = key => LOGINS.find(login => login.key === key).name;

export const MANAGER_NAME = nameOf('manager');

export const BOOKKEEPER = {
  name: nameOf('bookkeeper'),
  role: 'bookkeeper',
  hourly: false,
  siteIds: [],
};

const person = (name, jobs, sites, weekdays, start, hours) => ({
  name,
  jobs: jobs.split(', '),
  sites,
  rota: {weekdays, start, hours},
});

// prettier-ignore
export const STAFF = {
  employee: person(nameOf('employee'), 'Server, Host', ['loop', 'logan'], [1, 2, 3, 4, 5, 6], '10:30', [7.5, 8.5, 6, 8.5, 10, 5]),
  newcomer: person(nameOf('newcomer'), 'Server', ['loop'], [1, 3, 5], '11:00', [5]),
  marcus: person('Marcus Bell', 'Cook', ['loop'], [1, 2, 3, 4, 5], '06:00', [9, 8.5, 10]),
  priya: person('Priya Nair', 'Host, Server', ['loop'], [0, 3, 4, 5, 6], '16:00', [6.5, 7]),
  tomas: person('Tomás Ibáñez', 'Cook', ['logan'], [2, 3, 4, 5, 6], '14:00', [8.5]),
  grace: person('Grace Kim', 'Host, Server', ['logan', 'loop'], [0, 1, 2, 6], '07:00', [6, 8]),
  dmitri: person('Dmitri Volkov', 'Cook', ['loop'], [0, 3, 4, 5, 6], '22:00', [8.5]),
  aisha: person('Aisha Rahman', 'Baker', ['logan'], [1, 2, 3, 4, 5], '04:30', [7.5]),
  leo: person('Leo Fitzgerald', 'Dishwasher', ['loop'], [2, 4, 6], '17:00', [5.5]),
  hannah: person('Hannah Whitfield-Osei', 'Server', ['logan'], [0, 1, 4, 5, 6], '11:00', [7, 8]),
  supervisor: {...person(nameOf('supervisor'), 'Shift lead', ['loop'], [1, 2, 3, 4, 5], '12:00', [8]), role: 'supervisor'},
};

/** Who is at work whenever the demo is made, and for how many minutes. Meals start after four hours. */
export const AT_WORK_MIN = {marcus: 385, tomas: 255, priya: 140, grace: 50};
