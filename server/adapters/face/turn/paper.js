import {SIZE, blurred, levelAt} from './patch.js';

// In patch pixels, with the side of the face that is nearer the camera on the right.
const FACE = {left: 20, right: 52, top: 6, bottom: 56};
const NOSE = {left: 28, right: 44, top: 20, bottom: 42};

// The fit starts on blurred patches, where it can find its way from further off.
const BLURS = [2, 1, 0];
const STEPS_PER_BLUR = 4;
const SWEEPS = 8;

/** Every other pixel of an area, like a chessboard's white squares. */
function pointsIn({left, right, top, bottom}) {
  const width = right - left;
  return Int32Array.from(
    {length: width * (bottom - top)},
    (_, i) => (top + Math.floor(i / width)) * SIZE + left + (i % width),
  ).filter(at => (at + Math.floor(at / SIZE)) % 2 === 0);
}

const POINTS = pointsIn(FACE);
const COLUMNS = Float32Array.from(POINTS, at => at % SIZE);
const ROWS = Float32Array.from(POINTS, at => Math.floor(at / SIZE));
const ON_NOSE = pointsIn(NOSE).map(point => POINTS.indexOf(point));

/** One way in which paper can move what is printed on it: `by(u, v)` pixels, along one axis. */
function motion(axis, by) {
  const fromMiddle = place => (place + 0.5 - SIZE / 2) / 20;
  const amounts = Float32Array.from(POINTS, (_, i) =>
    by(fromMiddle(COLUMNS[i]), fromMiddle(ROWS[i])),
  );
  return {axis, amounts};
}

const STRIPS = [-3, -2, -1, 0, 1, 2, 3];
const MOTIONS = [
  // Bending or creasing moves each upright strip sideways, as a whole.
  ...STRIPS.map(strip =>
    motion('x', u => Math.max(0, 1 - Math.abs(3 * u - strip))),
  ),
  motion('y', u => Math.abs(u)),
  // Tilt and perspective.
  motion('x', (u, v) => v),
  motion('x', (u, v) => u * v),
  motion('y', () => 1),
  motion('y', u => u),
  motion('y', (u, v) => v),
  motion('y', (u, v) => u * v),
];

function dot(a, b) {
  let sum = 0;
  for (let i = 0; i < a.length; i++) {
    sum += a[i] * b[i];
  }
  return sum;
}

/** How a little of a motion changes the level at each point. */
function effectOf({axis, amounts}, patch) {
  const next = axis === 'x' ? 1 : SIZE;
  const effect = new Float32Array(POINTS.length);
  for (let i = 0; i < POINTS.length; i++) {
    const at = POINTS[i];
    effect[i] = (amounts[i] * (patch[at + next] - patch[at - next])) / 2;
  }
  return effect;
}

/** Gives `solve(gaps)`: how much of each effect best closes the gaps (least squares, by Gauss-Seidel). */
function solverFor(effects) {
  const overlaps = effects.map(a => Float32Array.from(effects, b => dot(a, b)));
  return gaps => {
    const wanted = effects.map(effect => dot(effect, gaps));
    const shares = new Float32Array(effects.length);
    for (let sweep = 0; sweep < SWEEPS; sweep++) {
      overlaps.forEach((row, i) => {
        // The 1 holds back a motion that has next to no effect.
        shares[i] += (wanted[i] - dot(row, shares)) / (row[i] + 1);
      });
    }
    return shares;
  };
}

/** How far the levels of `source`, at these places, fall short of those of `target` at `POINTS`. */
function gapsBetween(target, source, columns, rows) {
  const gaps = new Float32Array(POINTS.length);
  for (let i = 0; i < POINTS.length; i++) {
    gaps[i] = target[POINTS[i]] - levelAt(source, columns[i], rows[i]);
  }
  return gaps;
}

function move(places, amounts, share) {
  for (let i = 0; i < POINTS.length; i++) {
    places[i] += share * amounts[i];
  }
}

/** The levels of `later` at `POINTS`, once it is moved as paper can to match `first` (Lucas-Kanade). */
function fitted(first, later) {
  const [columns, rows] = [COLUMNS.slice(), ROWS.slice()];
  for (const radius of BLURS) {
    const [target, source] = [first, later].map(each => blurred(each, radius));
    const solve = solverFor(MOTIONS.map(each => effectOf(each, target)));
    for (let step = 0; step < STEPS_PER_BLUR; step++) {
      const shares = solve(gapsBetween(target, source, columns, rows));
      MOTIONS.forEach(({axis, amounts}, i) =>
        move(axis === 'x' ? columns : rows, amounts, shares[i]),
      );
    }
  }
  return i => levelAt(later, columns[i], rows[i]);
}

/**
 * How well a sheet of paper explains the change between two patches: the correlation of the
 * noses, once the later face is tilted and bent to fit the first. It is near 1 for a print.
 * A real nose stands out, so it moves further than the eyes and mouth above and below it.
 */
export function paperLikeness(first, later) {
  const a = Float32Array.from(ON_NOSE, i => first[POINTS[i]]);
  const b = Float32Array.from(ON_NOSE, fitted(first, later));
  const spread = Math.sqrt(dot(a, a) * dot(b, b));
  // A blank patch is no evidence of a turn.
  return spread > 0 ? dot(a, b) / spread : 1;
}
