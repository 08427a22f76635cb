import {randomUUID} from 'node:crypto';
import {ok} from '../../support/index.js';
import {MANAGERS_ONLY, SHARED} from '../outcomes.js';

const addJob = ({manager}) => ok(manager.post('/jobs', {name: randomUUID()}));

export default {
  'GET /jobs': {
    outcomes: SHARED,
    arrange: async team => ({shows: (await addJob(team)).id}),
  },
  'POST /jobs': {
    outcomes: MANAGERS_ONLY,
    arrange: ({person}) => ({body: {name: randomUUID(), giveTo: [person.id]}}),
  },
  'PATCH /jobs/:id': {
    outcomes: MANAGERS_ONLY,
    arrange: async team => ({
      path: `/jobs/${(await addJob(team)).id}`,
      body: {retired: true},
    }),
  },
};
