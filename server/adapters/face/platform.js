import {arch, platform, release} from 'node:os';
import {GLIBC, familySync, versionSync} from 'detect-libc';

const DARWIN_OF_MACOS_14 = '23';

export class PlatformError extends Error {}

const isAtLeast = (version, least) =>
  version.localeCompare(least, 'en', {numeric: true}) >= 0;

// The machines that onnxruntime-node has a binary for.
const RUNS_ON = {
  linux: ({glibc}) => Boolean(glibc) && isAtLeast(glibc, '2.28'),
  darwin: ({cpu, kernel}) =>
    cpu === 'arm64' && isAtLeast(kernel, DARWIN_OF_MACOS_14),
  win32: () => true,
};

const thisMachine = () => ({
  system: platform(),
  cpu: arch(),
  kernel: release(),
  glibc: familySync() === GLIBC ? versionSync() : null,
});

/** Refuses in plain words a machine on which the matcher's processes would only crash. */
export function checkPlatform(machine = thisMachine()) {
  const {system, cpu} = machine;
  if (['x64', 'arm64'].includes(cpu) && RUNS_ON[system]?.(machine)) return;
  throw new PlatformError(
    'The face matcher cannot run on this machine. It needs 64-bit Linux with glibc 2.28 or later (so not Alpine), macOS 14 or later on Apple silicon, or 64-bit Windows.',
  );
}
