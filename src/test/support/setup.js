import {format} from 'node:util';
import {Dimensions} from 'react-native';

// Jest's own screen is as large as a tablet's, which would have no phone's stack.
Dimensions.set({
  window: Dimensions.get('window'),
  screen: {...Dimensions.get('screen'), width: 390, height: 844},
});

// React records a stack for each element, and Jest would have each hold a hundred frames.
Error.stackTraceLimit = 10;

// React asks the time for each component, and the preset's mock would record every call.
performance.now = Date.now;

const errors = [];

beforeEach(() => {
  // Answers come from a real server at their own pace, never inside `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  console.error = (...parts) => errors.push(format(...parts));
});

afterEach(() => {
  // A mock keeps each call's arguments, and with them the test's whole app.
  jest.clearAllMocks();
  if (errors.length > 0) {
    throw new Error(`The test logged an error:\n${errors.splice(0)[0]}`);
  }
});
