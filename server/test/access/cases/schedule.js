import {HANDLE, SEE_SCHEDULE} from '../outcomes.js';
import {about, addShift, newShift, rangeCases} from '../records.js';

const addColleaguesShift = async (team, server) =>
  addShift({...team, person: await team.addPerson()}, server);

export default {
  'GET /shifts': rangeCases('/shifts?', addShift, SEE_SCHEDULE),
  'POST /shifts': {
    outcomes: HANDLE,
    arrange: (team, server) => ({body: newShift(team, server)}),
  },
  'PATCH /shifts/:id': [
    {
      title: 'taken from the person',
      outcomes: HANDLE,
      arrange: async (team, server) => ({
        path: `/shifts/${(await addShift(team, server)).id}`,
        body: {userId: (await team.addPerson()).id},
      }),
    },
    {
      title: 'handed to the person',
      ...about(addColleaguesShift, HANDLE, ({id}, {person}) => ({
        path: `/shifts/${id}`,
        body: {userId: person.id},
      })),
    },
  ],
  'DELETE /shifts/:id': about(addShift, HANDLE, ({id}) => ({
    path: `/shifts/${id}`,
  })),
};
