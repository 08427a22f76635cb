import {emitter, nativeError, startPhone} from './support/startPhone';

function setUp(work, configure = async () => 2) {
  const native = {...emitter, configure: jest.fn(configure), finish: jest.fn()};
  const {AppRegistry, DeviceEventEmitter} = startPhone('android', {
    RNBackgroundFetch: native,
  });
  const register = jest.spyOn(AppRegistry, 'registerHeadlessTask');
  require('../../device/backgroundRefresh').startBackgroundRefresh(work);
  const [[name, provideTask]] = register.mock.calls;
  expect(name).toBe('BackgroundFetch');
  return {
    native,
    wake: {
      closed: provideTask(),
      suspended: event => DeviceEventEmitter.emit('fetch', event),
    },
  };
}

const settle = () => new Promise(resolve => setTimeout(resolve));

test.each(['closed', 'suspended'])(
  'a %s app finishes its task after the work, or when the time is up',
  async state => {
    let fail;
    const work = jest.fn(() => new Promise((_, reject) => (fail = reject)));
    const {native, wake} = setUp(work);
    wake[state]({taskId: 'first', timeout: false});
    await settle();
    expect(native.finish).not.toHaveBeenCalled();
    fail(new Error('The disk is full'));
    await settle();

    wake[state]({taskId: 'second', timeout: false});
    wake[state]({taskId: 'second', timeout: true});
    expect(native.finish.mock.calls).toEqual([['first'], ['second']]);
    expect(work).toHaveBeenCalledTimes(2);
  },
);

test('it outlasts closing and restarting, and being switched off is no error', async () => {
  const {native} = setUp(jest.fn(), () => Promise.reject(nativeError('1')));
  await settle();
  expect(native.configure).toHaveBeenCalledWith(
    expect.objectContaining({
      stopOnTerminate: false,
      startOnBoot: true,
      enableHeadless: true,
    }),
  );
});
