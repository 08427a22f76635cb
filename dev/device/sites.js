/**
 * The sites that someone can be placed at: their own or, if they have none,
 * their organisation's. A kiosk's id gives its site. Runs beside the server, on its store.
 */
export async function sitesOf(store, userId) {
  const kiosk = userId && (await store.get('kiosks', {id: userId}));
  const user = kiosk
    ? {...kiosk, siteIds: [kiosk.siteId]}
    : userId && (await store.get('users', {id: userId}));
  if (!user) {
    return [];
  }
  const sites = await store.list(
    'sites',
    {orgId: user.orgId, retired: false},
    {orderBy: ['name']},
  );
  const own = user.siteIds.flatMap(id => sites.filter(site => site.id === id));
  return (own.length > 0 ? own : sites).map(({name, lat, lng}) => ({
    name,
    lat,
    lng,
  }));
}
