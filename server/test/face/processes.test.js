import assert from 'node:assert/strict';
import {subscribe, unsubscribe} from 'node:diagnostics_channel';
import {once} from 'node:events';
import {test} from 'node:test';
import {samplePhoto} from '../../../dev/face/samples.js';
import {createFaceMatcher} from '../../adapters/face/matcher.js';
import {TEST_OPTIONS} from './support.js';

const selfie = await samplePhoto('A2');

/** A matcher, and every child process that it starts. */
async function start(t, options) {
  const children = [];
  const collect = ({process}) => children.push(process);
  subscribe('child_process', collect);
  const matcher = createFaceMatcher({...TEST_OPTIONS, ...options});
  t.after(() => {
    unsubscribe('child_process', collect);
    return matcher.close();
  });
  assert.equal(matcher.isReady(), false);
  await matcher.ready();
  assert.equal(matcher.isReady(), true);
  return {matcher, children};
}

function outcomesOf(matcher, count) {
  return Promise.all(
    Array.from({length: count}, () =>
      matcher.analyse(selfie).then(
        ({problem}) => problem ?? 'done',
        error => error.code,
      ),
    ),
  );
}

function kill(child) {
  process.kill(child.pid, 'SIGKILL');
  return once(child, 'exit');
}

test('a full queue refuses at once, and takes photos again when it has room', async t => {
  const {matcher} = await start(t, {maxQueue: 2});
  const accepted = outcomesOf(matcher, 3);
  const refused = outcomesOf(matcher, 2);
  assert.deepEqual(await Promise.race([accepted, refused]), [
    'FACE_BUSY',
    'FACE_BUSY',
  ]);
  assert.deepEqual(await accepted, ['done', 'done', 'done']);
  assert.deepEqual(await outcomesOf(matcher, 1), ['done']);
});

test('a process killed at work loses no photo, under way or waiting', async t => {
  const {matcher, children} = await start(t);
  const outcomes = outcomesOf(matcher, 3);
  await kill(children[0]);
  assert.deepEqual(await outcomes, ['done', 'done', 'done']);
  assert.equal(children.length, 2);
});

test('processes killed while idle are replaced', async t => {
  const {matcher, children} = await start(t, {processes: 2});
  await Promise.all(children.map(kill));
  assert.deepEqual(await outcomesOf(matcher, 1), ['done']);
  assert.deepEqual(await outcomesOf(matcher, 2), ['done', 'done']);
  assert.equal(children.length, 4);
});

test('while processes keep dying every photo gets a failure, and then work resumes', async t => {
  const {matcher, children} = await start(t);
  const killAtBirth = ({process: child}) =>
    child.once('spawn', () => kill(child));
  subscribe('child_process', killAtBirth);
  await kill(children[0]);
  const outcomes = await outcomesOf(matcher, 2);
  unsubscribe('child_process', killAtBirth);
  assert.deepEqual(outcomes, ['FACE_FAILED', 'FACE_FAILED']);
  assert.deepEqual(await outcomesOf(matcher, 1), ['done']);
});

test('a stuck process fails its own photo only, and is ended and replaced', async t => {
  const {matcher, children} = await start(t);
  const [stuck] = children;
  const ended = once(stuck, 'exit');
  process.kill(stuck.pid, 'SIGSTOP');

  t.mock.timers.enable({apis: ['setTimeout']});
  const outcomes = outcomesOf(matcher, 2);
  for (let second = 0; second < 300 && !stuck.killed; second++) {
    t.mock.timers.tick(1000);
  }
  t.mock.timers.reset();
  process.kill(stuck.pid, 'SIGCONT');

  assert.deepEqual(await outcomes, ['FACE_FAILED', 'done']);
  assert.deepEqual(await ended, [null, 'SIGTERM']);
});

test('closing answers the photos it has taken, refuses more and leaves no process', async t => {
  const {matcher, children} = await start(t);
  const ended = new Promise(resolve => children[0].once('exit', resolve));
  const taken = outcomesOf(matcher, 2);
  const closed = matcher.close();
  assert.deepEqual(await outcomesOf(matcher, 1), ['FACE_FAILED']);
  assert.deepEqual(await taken, ['done', 'done']);
  await Promise.all([closed, ended]);
  assert.equal(matcher.isReady(), false);
  assert.equal(children.length, 1);
});

test('a process ends by itself when the server is gone', async t => {
  const {children} = await start(t);
  children[0].disconnect();
  assert.deepEqual(await once(children[0], 'exit'), [1, null]);
});
