const STEPS = {
  storage: [
    'getItem',
    'getMany',
    'getAllKeys',
    'setItem',
    'removeItem',
    'removeMany',
  ],
  photos: ['keep', 'find', 'names', 'remove', 'uploadPart'],
  location: ['getFix'],
  network: ['fetch'],
};

/**
 * The device as one run of the app has it. The run can die just before or just after any use of
 * the disk or the network, and from then on it can reach neither.
 */
export function mortal(device) {
  let stepsLeft = Infinity;
  let announceDeath;
  const death = new Promise(resolve => (announceDeath = resolve));

  function step() {
    if (--stepsLeft >= 0) return;
    announceDeath();
    throw new Error('This run of the app is dead');
  }

  const guarded =
    call =>
    async (...input) => {
      step();
      return call(...input).finally(step);
    };

  const parts = Object.entries(STEPS).map(([part, names]) => [
    part,
    {
      ...device[part],
      ...Object.fromEntries(
        names.map(name => [name, guarded(device[part][name])]),
      ),
    },
  ]);

  return {
    device: {...device, ...Object.fromEntries(parts)},
    death,
    isDead: () => stepsLeft < 0,
    dieAfter(steps) {
      stepsLeft = Math.min(stepsLeft, steps);
    },
  };
}
