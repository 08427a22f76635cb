import {fakePhoto} from '../../../../dev/face/fakeMatcher.js';
import {ON_SITE, clockIn, enrol, selfie} from '../../clock/support.js';
import {form, ok} from '../../support/index.js';

const clientId = 'one tap';

const onOpenEntry = (action, fields) => ({
  async arrange({employee}) {
    await ok(enrol(employee));
    const {id} = await ok(clockIn(employee));
    return {path: `/entries/${id}/${action}`, body: {clientId, ...fields}};
  },
});

const onceEnrolled = body => ({
  own: true,
  async arrange({employee}) {
    await ok(enrol(employee));
    await ok(selfie(employee, {}, {clientId}));
    return {body};
  },
});

export default {
  'PUT /me/face': onceEnrolled(() =>
    form({consentVersion: 1, photo: fakePhoto()}),
  ),
  'GET /me/face': onceEnrolled(),
  'POST /selfie': onceEnrolled(() => form({clientId, photo: fakePhoto()})),
  'POST /entries': onceEnrolled({clientId, ...ON_SITE}),
  'POST /entries/:id/break': onOpenEntry('break', {action: 'start'}),
  'POST /entries/:id/clock-out': onOpenEntry('clock-out'),
};
