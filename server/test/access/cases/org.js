import {MANAGERS_ONLY, SHARED, namingNobody} from '../outcomes.js';

const rules = {
  outcomes: namingNobody(MANAGERS_ONLY),
  arrange: () => ({body: {overtimeWeeklyHours: 35}}),
};

const ofPerson = suffix => ({
  outcomes: MANAGERS_ONLY,
  arrange: ({person}) => ({
    path: `/people/${person.id}/${suffix}`,
    body: {hourly: false},
  }),
});

export default {
  'GET /org': {outcomes: SHARED, arrange: ({org}) => ({shows: org.id})},
  'PATCH /org': rules,
  'POST /org/preview': rules,
  'PUT /people/:id/hourly': ofPerson('hourly'),
  'POST /people/:id/hourly/preview': ofPerson('hourly/preview'),
  'PUT /people/:id/rules': ofPerson('rules'),
  'POST /people/:id/rules/preview': ofPerson('rules/preview'),
};
