import {randomUUID} from 'node:crypto';
import {CONSENT_VERSION} from '@punchwell/rules/faceCheck';
import {savePhoto} from '../../server/faces/photos.js';
import {saveReference} from '../../server/faces/references.js';
import {fakePhoto} from '../face/fakeMatcher.js';
import {samplePhoto} from '../face/samples.js';

const PEOPLE_PER_WRITE = 100;

/** All share one sample face, so the preview's camera passes for any of them. */
export async function enrolAll(ctx, [first, ...others]) {
  const analyse = photo => ctx.faceMatcher.analyse(photo, {enrolling: true});
  const face = await analyse(await samplePhoto('A1'));
  // The fake matcher reads only photos of its own kind.
  const reference = face.problem ? await analyse(fakePhoto()) : face;
  const {orgId, enrolledAt, everEnrolled, faceLearns} = await saveReference(
    ctx,
    first,
    reference,
    CONSENT_VERSION,
  );

  // The others get copies, since a write for each of thousands would take a minute.
  const original = await ctx.store.get('faces', {userId: first.id});
  const copyFor = async ({id: userId}) => ({
    ...original,
    id: randomUUID(),
    userId,
    photoName: await savePhoto(ctx, reference.photo),
  });
  while (others.length > 0) {
    const some = others.splice(0, PEOPLE_PER_WRITE);
    const faces = await Promise.all(some.map(copyFor));
    await ctx.write(orgId, async w => {
      await w.tx.insert('faces', faces);
      const enrolled = {enrolledAt, everEnrolled, faceLearns};
      await w.updateWhere('users', {id: some.map(({id}) => id)}, enrolled);
    });
  }
}
