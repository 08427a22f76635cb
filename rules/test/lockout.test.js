import assert from 'node:assert/strict';
import {test} from 'node:test';
import {isLocked, lockRefusal, lockout} from '../lockout.js';

const at = time => new Date(`2027-03-01T${time}Z`).toISOString();

test('three failures within ten minutes lock for ten more', () => {
  const failures = ['09:00', '09:05', '09:09:59'].map(at);
  assert.deepEqual(lockout(failures, at('09:09:59')), {
    attemptsLeft: 0,
    lockedUntil: at('09:19:59'),
  });
});

test('a failure ten minutes old no longer counts', () => {
  const failures = ['09:00', '09:05', '09:10'].map(at);
  assert.deepEqual(lockout(failures, at('09:10')), {
    attemptsLeft: 1,
    lockedUntil: null,
  });
});

test('a lock ends on the dot, and its minutes are rounded up', () => {
  assert.equal(isLocked(at('09:10'), at('09:09:59')), true);
  assert.equal(isLocked(at('09:10'), at('09:10')), false);
  assert.equal(isLocked(null, at('09:10')), false);
  assert.equal(lockRefusal(at('09:10'), at('09:08:59')).details.minutes, 2);
});
