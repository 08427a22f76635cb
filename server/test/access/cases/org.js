import {MANAGERS_ONLY, SHARED, namingNobody} from '../outcomes.js';

const rules = {
  outcomes: namingNobody(MANAGERS_ONLY),
  arrange: () => ({body: {overtimeWeeklyHours: 35}}),
};

const hourly = suffix => ({
  outcomes: MANAGERS_ONLY,
  arrange: ({person}) => ({
    path: `/people/${person.id}/hourly${suffix}`,
    body: {hourly: false},
  }),
});

export default {
  'GET /org': {outcomes: SHARED, arrange: ({org}) => ({shows: org.id})},
  'PATCH /org': rules,
  'POST /org/preview': rules,
  'PUT /people/:id/hourly': hourly(''),
  'POST /people/:id/hourly/preview': hourly('/preview'),
};
