import {CONSENT_VERSION} from '@punchwell/rules/faceCheck';
import {saveReference} from '../../server/faces/references.js';
import {fakePhoto} from '../face/fakeMatcher.js';
import {samplePhoto} from '../face/samples.js';

/** All share one sample face, so the preview's camera passes for any of them. */
export async function enrolAll(ctx, users) {
  const analyse = photo => ctx.faceMatcher.analyse(photo, {enrolling: true});
  const face = await analyse(await samplePhoto('A1'));
  // The fake matcher reads only photos of its own kind.
  const reference = face.problem ? await analyse(fakePhoto()) : face;
  for (const user of users)
    await saveReference(ctx, user, reference, CONSENT_VERSION);
}
