import {setImmediate as nextTurn} from 'node:timers/promises';
import {selectHasSynced} from '@redux/selectors';
import {createRuntime} from '@services/runtime';
import {createApiClient} from '../../../dev/world/apiClient';
import {noSignal, withSteps} from '../punches/support';
import {createPhone} from '../support/phone';
import {startServerProcess} from '../support/serverProcess';
import {at} from '../support/time';
import {eventually} from '../support/world';

/** The app's services on phones, against a server on PostgreSQL that is really dumped and restored. */
export function setUpRestorableWorld() {
  const phones = [];
  let server;
  let time;
  let underWay = 0;
  let isDown = false;
  let restored = null;

  function counted(asking) {
    underWay += 1;
    return asking.finally(() => (underWay -= 1));
  }
  const reachServer = (call, send) => (isDown ? noSignal() : counted(send()));

  const world = {
    now: () => time,
    store: {
      // A phone's stand-in GPS looks up sites at any moment, and the store is closed during a restore.
      async list(...query) {
        if (isDown) await restored;
        return counted(server.ask('list', ...query));
      },
      get: async (...query) => (await world.store.list(...query))[0],
    },
    setTime: instant => server.ask('setTime', (time = instant)),
    backUp: () => server.ask('backUp'),
    async restore(options = {}) {
      // As on a real shutdown, whatever is under way finishes first, such as a clock-out's position.
      await nextTurn();
      await eventually(() => expect(underWay).toBe(0));
      isDown = true;
      restored = server.ask('restore', options);
      await restored;
      isDown = false;
    },
    signIn: person => server.ask('signIn', person),

    async createTeam() {
      const org = {timeZone: 'America/Chicago'};
      const team = await server.ask('createTeam', {org});
      team.manager.api = createApiClient(world.url, team.manager.token);
      return team;
    },

    entriesOf: ({id: userId}) =>
      world.store.list('entries', {userId}, {orderBy: ['clockIn', 'standing']}),

    async startPhone(as) {
      const phone = withSteps(await createPhone(world, {as}));
      phone.intercept(reachServer);
      phone.open = async () => {
        const app = createRuntime({device: phone.device, apiUrl: world.url});
        const {store, services} = app;
        Object.assign(phone, {store, services, close: () => app.close()});
        await app.ready;
      };
      /** Taps each button at its time of this day. */
      phone.work = async (day, taps) => {
        for (const [button, clock] of Object.entries(taps)) {
          await world.setTime(at(day, clock));
          await (phone[button] ?? phone.punches()[button])();
          await phone.emptied();
        }
      };
      phones.push(phone);
      await phone.open();
      await eventually(() => expect(phone.select(selectHasSynced)).toBe(true));
      return phone;
    },
  };

  beforeAll(async () => {
    server = startServerProcess('restore');
    world.url = await server.ask('url');
  });
  beforeEach(() => world.setTime(at(7, '08:00')));
  afterEach(() => Promise.all(phones.splice(0).map(phone => phone.close())));
  afterAll(() => server.close());
  return world;
}
