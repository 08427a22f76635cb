const rules = {own: true, arrange: () => ({body: {overtimeWeeklyHours: 35}})};

const hourly = suffix => ({
  arrange: ({employee}) => ({
    path: `/people/${employee.id}/hourly${suffix}`,
    body: {hourly: false},
  }),
});

export default {
  'GET /org': {own: true},
  'PATCH /org': rules,
  'POST /org/preview': rules,
  'PUT /people/:id/hourly': hourly(''),
  'POST /people/:id/hourly/preview': hourly('/preview'),
};
