/**
 * Makes `hold({device, ...})`, which gives `{held, release}`. All who hold a device at once share
 * one thing, which is closed when the last lets go. `create(options, after)` makes it, and must not
 * touch the device's storage until `after` resolves: the one before it may still be closing.
 */
export function createHolder(create) {
  const byDevice = new WeakMap();
  return options => {
    let shared = byDevice.get(options.device);
    if (!shared?.holders) {
      shared = {held: create(options, shared?.closed), holders: 0};
      byDevice.set(options.device, shared);
    }
    shared.holders += 1;
    return {
      held: shared.held,
      async release() {
        if (--shared.holders > 0) return;
        shared.closed = shared.held.close().catch(() => {});
        await shared.closed;
      },
    };
  };
}
