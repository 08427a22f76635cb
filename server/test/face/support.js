import {after} from 'node:test';
import {samplePhoto} from '../../../dev/face/samples.js';
import {createFaceMatcher} from '../../adapters/face/matcher.js';

// The long timeout keeps a busy machine from failing a test.
export const TEST_OPTIONS = {processes: 1, timeoutMs: 120_000};

/** A real matcher for a whole test file. */
export function sharedMatcher() {
  const matcher = createFaceMatcher(TEST_OPTIONS);
  after(() => matcher.close());
  return matcher;
}

export async function templatesOf(matcher, names) {
  return Promise.all(
    names.map(async name => {
      const {template} = await matcher.analyse(await samplePhoto(name));
      return template;
    }),
  );
}
