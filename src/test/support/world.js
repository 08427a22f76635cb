import {createRuntime} from '@services/runtime';
import {fakePhoto} from '../../../dev/face/fakeMatcher';
import {fakeStills} from '../../../dev/face/fakeStills';
import {startMemoryServer} from '../../../dev/server/memoryServer';
import {createTestClock} from '../../../dev/server/testClock';
import {START, createWorld} from '../../../dev/world';
import {eventually} from '../../../dev/world/eventually';
import {createPhone} from './phone';

export {eventually};

/** Fake timers that run by themselves too, and leave the server's I/O alone. */
export const useFakeTimers = () =>
  jest.useFakeTimers({
    advanceTimers: true,
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
  });

/** Gives a test file an in-memory server, and phones that run the app's services with no screens. */
export function setUpWorld() {
  const clock = createTestClock();
  const phones = [];
  let server;

  const world = createWorld({
    server: () => server,
    clock,
    photos: {reference: fakePhoto, stills: fakeStills},
  });

  beforeAll(async () => {
    clock.runFrom(START);
    server = await startMemoryServer({clock});
  });
  beforeEach(() => clock.runFrom(START));
  afterEach(async () => {
    await Promise.all(phones.splice(0).map(phone => phone.close?.()));
    jest.useRealTimers();
  });
  afterAll(() => server.close());

  /** A new phone. `launch(phone)` starts something on it, and gives at least its `close`. */
  world.startPhone = async (options, launch) => {
    const phone = await createPhone(world, options);
    phones.push(phone);
    phone.restart = async () => {
      await phone.close();
      Object.assign(phone, await launch(phone));
    };
    return Object.assign(phone, await launch(phone));
  };

  world.startRuntime = options =>
    world.startPhone(options, async ({device}) => {
      const runtime = createRuntime({device, apiUrl: world.url});
      const {store, services} = runtime;
      await runtime.ready;
      await eventually(() =>
        expect(store.getState().connection.syncing).toBe(false),
      );
      return {store, services, close: () => runtime.close()};
    });
  return world;
}
