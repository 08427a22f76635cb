import {createBatches} from '@utils/batches';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function start() {
  const taken = [];
  return {
    taken,
    batches: createBatches(
      items => taken.push(items),
      () => 100,
    ),
  };
}

test('the first item after a lull never waits, and those behind it go together', () => {
  const {taken, batches} = start();
  [1, 2, 3].forEach(batches.add);
  expect(taken).toEqual([[1]]);
  jest.advanceTimersByTime(100);
  batches.add(4);
  expect(taken).toEqual([[1], [2, 3]]);
  jest.advanceTimersByTime(200);
  batches.add(5);
  expect(taken).toEqual([[1], [2, 3], [4], [5]]);
});

test('after a flush nothing is left to arrive later', () => {
  const {taken, batches} = start();
  [1, 2].forEach(batches.add);
  batches.flush();
  expect(taken).toEqual([[1], [2]]);
  expect(jest.getTimerCount()).toBe(0);
});
