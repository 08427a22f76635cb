import {fakePhoto} from '../../../../dev/face/fakeMatcher.js';
import {ON_SITE, enrol, selfie} from '../../clock/support.js';
import {addEntry} from '../../support/entries.js';
import {form, ok} from '../../support/index.js';
import {OWN, OWNER_ONLY} from '../outcomes.js';

const clientId = 'one tap';

const onOpenEntry = (action, fields) => ({
  outcomes: OWNER_ONLY,
  async arrange({person}, server) {
    const {id} = await addEntry(server, person, {clockIn: server.clock.now()});
    return {path: `/entries/${id}/${action}`, body: {clientId, ...fields}};
  },
});

const onceEnrolled = body => ({
  outcomes: OWN,
  async arrange({person}) {
    await ok(enrol(person));
    await ok(selfie(person, {}, {clientId}));
    return {body};
  },
});

export default {
  'PUT /me/face': onceEnrolled(() =>
    form({consentVersion: 1, photo: fakePhoto()}),
  ),
  'PUT /me/face/consent': {
    outcomes: OWNER_ONLY,
    async arrange({person}) {
      await ok(enrol(person, {}, 1));
      return {body: {consentVersion: 2}};
    },
  },
  // The others haven't enrolled, so any photo that they got would be this person's.
  'GET /me/face': {...onceEnrolled(), outcomes: OWNER_ONLY},
  'POST /selfie': onceEnrolled(() => form({clientId, photo: fakePhoto()})),
  'POST /entries': onceEnrolled({clientId, ...ON_SITE}),
  'POST /entries/:id/break': onOpenEntry('break', {action: 'start'}),
  'POST /entries/:id/switch': onOpenEntry('switch', ON_SITE),
  'POST /entries/:id/clock-out': onOpenEntry('clock-out'),
};
