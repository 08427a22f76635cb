import {uniformInt} from 'pure-rand/distribution/uniformInt';
import {mersenne} from 'pure-rand/generator/mersenne';

/** Seeded choices. */
export function createChance(seed) {
  const generator = mersenne(seed);
  const between = (least, most) => uniformInt(generator, least, most);
  return {
    between,
    percent: odds => between(1, 100) <= odds,
    pick: list => list[between(0, list.length - 1)],
    /** An independent stream, so that one actor's choices don't depend on another's timing. */
    split: () => createChance(between(0, 2 ** 31 - 1)),
  };
}
