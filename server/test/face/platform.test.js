import assert from 'node:assert/strict';
import {test} from 'node:test';
import {checkPlatform} from '../../adapters/face/platform.js';

test('a machine that the matcher has no binary for is refused in plain words', () => {
  const linux = {system: 'linux', cpu: 'x64', glibc: '2.28'};
  const mac = {system: 'darwin', cpu: 'arm64', kernel: '23.0.0'};
  for (const machine of [
    undefined,
    linux,
    {...linux, cpu: 'arm64', glibc: '2.100'},
    mac,
    {system: 'win32', cpu: 'x64'},
  ]) {
    assert.doesNotThrow(() => checkPlatform(machine));
  }
  for (const machine of [
    {...linux, glibc: '2.9'},
    {...linux, glibc: null},
    {...linux, cpu: 'arm'},
    {...mac, cpu: 'x64'},
    {...mac, kernel: '22.6.0'},
    {system: 'freebsd', cpu: 'x64'},
  ]) {
    assert.throws(() => checkPlatform(machine), /glibc 2.28.*macOS 14/);
  }
});
