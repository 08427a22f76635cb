import {emitter, startPhone} from './support/startPhone';

const WIFI = {
  type: 'wifi',
  isConnected: true,
  details: {isConnectionExpensive: false},
};
const CELLULAR = {
  type: 'cellular',
  isConnected: true,
  details: {cellularGeneration: '4g'},
};
const NONE = {type: 'none', isConnected: false, details: null};
const UNKNOWN = {type: 'unknown', isConnected: null, details: null};

let fetch;
beforeEach(() => {
  jest.useFakeTimers();
  fetch = jest.spyOn(global, 'fetch').mockResolvedValue({status: 204});
});
afterEach(() => {
  fetch.mockRestore();
  jest.useRealTimers();
});

function setUp() {
  const native = {
    ...emitter,
    configure() {},
    getCurrentState: jest.fn(async () => WIFI),
  };
  const {AppState, DeviceEventEmitter: events} = startPhone('ios', {
    RNCNetInfo: native,
  });
  AppState.currentState = 'active';
  AppState.addEventListener = (_, listener) =>
    events.addListener('appState', listener);
  return {
    native,
    ...require('../../device/network'),
    ...require('../../device/appState'),
    connect: state => events.emit('netInfo.networkStatusDidChange', state),
    become: state => events.emit('appState', state),
  };
}

async function listenTo(source) {
  const heard = [];
  const stop = source.subscribe(value => heard.push(value));
  await jest.advanceTimersByTimeAsync(0);
  return {heard, stop};
}

test('no third party is asked whether the internet works', async () => {
  const {network, connect} = setUp();
  await listenTo(network);
  connect(CELLULAR);
  await jest.advanceTimersByTimeAsync(300_000);
  expect(fetch).not.toHaveBeenCalled();
});

test('only changes are reported, and an unknown connection counts as one', async () => {
  const {network, connect} = setUp();
  const {heard, stop} = await listenTo(network);
  [CELLULAR, NONE, NONE, UNKNOWN].forEach(connect);
  stop();
  connect(NONE);
  expect(heard).toEqual([true, false, true]);
});

test('a connection lost in the background is noticed on return', async () => {
  const {network, native, become} = setUp();
  const {heard} = await listenTo(network);
  become('background');
  native.getCurrentState.mockResolvedValue(NONE);
  become('active');
  await jest.advanceTimersByTimeAsync(0);
  expect(heard).toEqual([true, false]);
});

test('the app is still in the foreground under a system prompt', async () => {
  const {appState, become} = setUp();
  const {heard, stop} = await listenTo(appState);
  ['inactive', 'active', 'inactive', 'background', 'active'].forEach(become);
  stop();
  become('background');
  expect(heard).toEqual([true, false, true]);
});
