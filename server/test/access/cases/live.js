import {addEntry} from '../../support/entries.js';
import {ok} from '../../support/index.js';
import {MANAGERS_ONLY, OWN, SEE_HOURS, namingNobody} from '../outcomes.js';
import {privateValuesOf} from '../support.js';

const place = {lat: 40, lng: -75, accuracyM: 10};

const whileSharing = (outcomes, request) => ({
  outcomes,
  async arrange({person}, server) {
    await addEntry(server, person, {clockIn: server.clock.now()});
    const lat = privateValuesOf(person).position;
    await ok(person.put('/live-position', {...place, lat}));
    return request;
  },
});

export default {
  'PUT /live-position': whileSharing(OWN, {body: place}),
  'DELETE /live-position': whileSharing(OWN),
  'GET /live-positions': whileSharing(
    namingNobody({...MANAGERS_ONLY, supervisor: SEE_HOURS.supervisor}),
    {carries: ['position']},
  ),
};
