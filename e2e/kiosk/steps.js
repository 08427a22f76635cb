/** Gives a phone from `world.openPhone` what people do at a kiosk. */
export const atKiosk = tablet =>
  Object.assign(tablet, {
    async pair(code) {
      await tablet.page.getByTestId('pair-kiosk').tap();
      await tablet.page.getByPlaceholder('XXXX-XXXX').fill(code);
      await tablet.atList();
    },
    atList: () => tablet.see(/^(Tap your name|Toca tu nombre)$/),
    choose: name => tablet.tap(new RegExp(`^${name}`)),
    /** From now until a reload, the camera and a result wait to be looked at. */
    linger: () =>
      tablet.page.evaluate(() => {
        const {setTimeout: start} = window;
        window.setTimeout = (run, ms, ...args) =>
          start(run, ms >= 1000 ? ms + 60_000 : ms, ...args);
      }),
    async typePin(pin) {
      for (const digit of pin) await tablet.tap(digit);
    },
  });

/** A tablet on its side, paired through its screens with a new kiosk at `site`. */
export async function openKiosk(world, manager, site, options) {
  const tablet = atKiosk(await world.openPhone({size: 'tablet', ...options}));
  const {id, code} = await world.addKiosk(manager, site);
  await tablet.pair(code);
  return Object.assign(tablet, {id});
}
