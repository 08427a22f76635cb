import {DECIDE, HANDLE, OWN, OWNER_ONLY, SEE_HOURS, YES} from '../outcomes.js';
import {about, addApprovedSickDay, addSickDay, rangeCases} from '../records.js';

const todayOn = ({clock}) => clock.now().slice(0, 10);

const casesUnder = path => ({
  [`GET ${path}`]: rangeCases(
    `${path}?`,
    addApprovedSickDay,
    SEE_HOURS,
    () => ({
      carries: ['leaveNote'],
    }),
  ),
  [`PATCH ${path}/:id`]: about(addSickDay, DECIDE, ({id}) => ({
    path: `${path}/${id}`,
    body: {status: 'approved'},
  })),
  [`POST ${path}/:id/withdraw`]: about(addSickDay, OWNER_ONLY, ({id}) => ({
    path: `${path}/${id}/withdraw`,
  })),
  [`POST ${path}/:id/cancel`]: about(addApprovedSickDay, DECIDE, ({id}) => ({
    path: `${path}/${id}/cancel`,
    body: {reason: 'Came in'},
  })),
});

export default {
  ...casesUnder('/leave'),
  ...casesUnder('/sick-days'),

  'POST /leave': [
    {
      title: 'asking',
      outcomes: OWN,
      arrange: ({person}, server) => ({
        body: {userId: person.id, type: 'sick', from: todayOn(server)},
      }),
    },
    {
      title: 'entering',
      // A supervisor who names themselves has asked for it.
      outcomes: {...HANDLE, supervisor: {...HANDLE.supervisor, self: YES}},
      arrange: ({person}, server) => ({
        body: {userIds: [person.id], type: 'holiday', from: todayOn(server)},
      }),
    },
  ],
  'POST /sick-days': {
    outcomes: OWN,
    arrange: ({person}, server) => ({
      body: {userId: person.id, date: todayOn(server)},
    }),
  },
};
