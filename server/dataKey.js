/** With another key, every face, PIN and receipt would fail. Until there is an organisation, any will do. */
async function isRightKey({store, cipher}, digest) {
  const known = await store.get('dataKey', {});
  if (known) {
    return known.digest === digest || (await store.count('orgs', {})) === 0;
  }
  // An older version's database has no digest, so a face is tried.
  const face = await store.get('faces', {});
  try {
    if (face) cipher.decrypt(face.template);
    return true;
  } catch {
    return false;
  }
}

/** Whether DATA_KEY is the one that the database goes with. If so, the database remembers it. */
export async function acceptDataKey(ctx) {
  const digest = ctx.cipher.digest('data key');
  const isRight = await isRightKey(ctx, digest);
  if (isRight) await ctx.store.upsert('dataKey', {id: 1, digest});
  return isRight;
}
