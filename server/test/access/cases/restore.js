import {punch} from '../../clock/support.js';
import {ok} from '../../support/index.js';
import {OWN, OWNER_ONLY} from '../outcomes.js';

const clientId = 'one tap';

const clockIn = (person, {clock}) =>
  ok(
    punch(person, 'in', {
      clientId,
      queued: true,
      at: clock.now(),
      withReceipt: true,
    }),
  );

export default {
  'POST /punches/missing': {
    outcomes: OWN,
    async arrange({person}, server) {
      const {receipt} = await clockIn(person, server);
      return {body: {clientIds: [clientId]}, shows: receipt.holder};
    },
  },
  'POST /punches/recover': {
    outcomes: OWNER_ONLY,
    async arrange({person}, server) {
      const {receipt} = await clockIn(person, server);
      return {body: {sealed: receipt.sealed}};
    },
  },
};
