// Long enough to carry a change of shift, and short enough that no erased template lingers.
const LIFE_MS = 60_000;

/**
 * The templates of the organisations that are clocking in right now, decrypted once. Each look
 * asks only which people have changed since the last, so it costs one indexed query however
 * large the team. Only what a reference has just learned can be missing from it.
 */
export function createGallery({store, cipher}) {
  const byOrg = new Map();

  function galleryOf(orgId) {
    if (!byOrg.has(orgId)) {
      byOrg.set(orgId, {
        revision: -1,
        faces: new Map(),
        lastUpdate: Promise.resolve(),
      });
      setTimeout(() => byOrg.delete(orgId), LIFE_MS).unref();
    }
    return byOrg.get(orgId);
  }

  async function catchUp(gallery, orgId) {
    const changed = await store.facesChanged(orgId, gallery.revision);
    for (const {userId, revision, siteIds, template} of changed) {
      const face = template && {template: cipher.decrypt(template), siteIds};
      if (face) gallery.faces.set(userId, face);
      else gallery.faces.delete(userId);
      gallery.revision = Math.max(gallery.revision, revision);
    }
  }

  return {
    /** The templates of the other active people who share a site with this one. */
    async coworkersOf({id, orgId, siteIds}) {
      const gallery = galleryOf(orgId);
      const step = () => catchUp(gallery, orgId);
      await (gallery.lastUpdate = gallery.lastUpdate.then(step, step));
      const sites = new Set(siteIds);
      const isShared = siteId => sites.has(siteId);
      const templates = [];
      gallery.faces.forEach((face, userId) => {
        if (userId !== id && face.siteIds.some(isShared))
          templates.push(face.template);
      });
      return templates;
    },
  };
}
