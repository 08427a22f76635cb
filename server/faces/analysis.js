import {Refusal} from '@punchwell/rules/refusal';

/** A photo's `{photo, template}`, with its metadata gone. Refuses one that needs retaking. */
export async function analysePhoto(ctx, user, jpeg, options) {
  // A tablet takes one place in the matcher's queue, however many people's photos it has.
  const sender = user.atKiosk ?? user.id;
  const analyse = () => ctx.faceMatcher.analyse(jpeg, options);
  const found = await ctx.queues.photos(sender, analyse).catch(error => {
    if (error instanceof Refusal) throw error;
    if (error.code === 'FACE_BUSY') throw new Refusal('face_busy');
    ctx.log.error({err: error}, 'A face check did not finish');
    throw new Refusal('face_unavailable');
  });
  if (found.problem)
    throw new Refusal(`photo_${found.problem}`, {field: 'photo'});
  return found;
}
