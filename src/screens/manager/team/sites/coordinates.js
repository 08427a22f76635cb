import {LIMITS} from '@punchwell/rules/limits';

const LONGEST_TEXT = 120;
const LONGEST_LINK = 2000;

const DECIMAL = '(-?\\d+(?:\\.\\d+)?)';
const PAIR = `${DECIMAL}[,~][ +]*${DECIMAL}`;

// A link may hold both a pin and the middle of the view, so pins come first.
const LINK_PATTERNS = [
  `^.*!3d${DECIMAL}!4d${DECIMAL}`,
  `mlat=${DECIMAL}&mlon=${DECIMAL}`,
  `[?&](?:q|query|coordinate|destination|daddr)=(?:loc:)?${PAIR}(?:$|&|[ +]*\\()`,
  `/(?:place|search)/${PAIR}(?:$|[/?])`,
  `(?:@|[?&](?:ll|center|cp)=|geo:(?!0,0\\?))${PAIR}`,
  `#map=[\\d.]+/${DECIMAL}/${DECIMAL}`,
].map(pattern => new RegExp(pattern, 'im'));

const MARK = '(LAT|LON|[NSEWO])';
const PART = '(\\d+(?:\\.\\d+)?)';
const ANGLE = new RegExp(
  `^(?:${MARK} )?([-+])?${PART}(°)?(?: ${PART}'?(?: ${PART}"?)?)?(?: ${MARK})?$`,
);

const COMPASS_WORD = /\b(NORT[HE]|SOUTH|SUR|EAST|WEST|O?ESTE)\b/g;
const LATITUDE_MARKS = ['LAT', 'N', 'S'];
// O is for "oeste".
const NEGATIVE_MARKS = ['S', 'W', 'O'];

function fromLink(link) {
  const text = link.replace(/%([2-7][\da-f])/gi, (_, hex) =>
    String.fromCharCode(parseInt(hex, 16)),
  );
  const found = LINK_PATTERNS.map(pattern => pattern.exec(text)).find(Boolean);
  return found && {lat: Number(found[1]), lng: Number(found[2])};
}

/** The text as numbers, marks and commas, with one spelling of each. */
function wordsOf(typed) {
  const text = typed.includes('.')
    ? typed
    : typed.replace(/(\d+),(\d+)/g, '$1.$2');
  return text
    .replace(/[º˚]/g, '°')
    .toUpperCase()
    .replace(/[−–—-]\s*/g, ' -')
    .replace(/[′’‘´]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .replace(/\bLAT[A-Z]*/g, 'LAT')
    .replace(/\b(LON|LNG)[A-Z]*/g, 'LON')
    .replace(COMPASS_WORD, word => word[0])
    .replace(/\.$/, '')
    .replace(/\s*([°'"])/g, '$1 ')
    .replace(/[A-Z]+/g, ' $& ')
    .replace(/[,;/·]/g, ' , ')
    .split(/[\s:=()[\]\u200e\u202a-\u202c]+/)
    .filter(Boolean);
}

function readAngle(words) {
  const found = ANGLE.exec(words.join(' '));
  if (!found) return null;
  const [, before, sign, whole, unit, minutes, seconds, after] = found;
  const parts = [whole, minutes, seconds].filter(Boolean);
  const marks = [before, after].filter(Boolean);
  const axes = marks.map(mark =>
    LATITUDE_MARKS.includes(mark) ? 'lat' : 'lng',
  );
  const hemispheres = marks.filter(mark => mark.length === 1);
  const isNegative = NEGATIVE_MARKS.includes(hemispheres[0]);
  const isSound =
    parts.slice(0, -1).every(part => !part.includes('.')) &&
    parts.slice(1).every(part => part < 60) &&
    new Set(axes).size < 2 &&
    hemispheres.length <= (sign === '-' && !isNegative ? 0 : 1);
  if (!isSound) return null;

  const size = parts.reduce((sum, part, place) => sum + part / 60 ** place, 0);
  return {
    degrees: isNegative || sign === '-' ? -size : size,
    axis: axes[0],
    parts: parts.length,
    hasUnit: Boolean(unit),
  };
}

/** The place that the words mean if the second angle starts at `cut`, or null. */
function readPair(words, cut) {
  const first = readAngle(words.slice(0, cut));
  const second = readAngle(words.slice(words[cut] === ',' ? cut + 1 : cut));
  if (!first || !second || (first.axis && first.axis === second.axis)) {
    return null;
  }
  // Two angles are written alike: "40° 42" is only one.
  const isAlike = first.hasUnit ? second.hasUnit : first.parts === second.parts;
  if (!isAlike) return null;
  return first.axis === 'lng' || second.axis === 'lat'
    ? {lat: second.degrees, lng: first.degrees}
    : {lat: first.degrees, lng: second.degrees};
}

function fromText(typed) {
  // "48,85,2" is 48.85 and 2, or 48 and 85.2.
  if (typed.length > LONGEST_TEXT || /^-?\d+,\d+,\d+$/.test(typed)) {
    return null;
  }
  const words = wordsOf(typed);
  const readings = words.map((_, cut) => readPair(words, cut)).filter(Boolean);
  return readings.length === 1 ? readings[0] : null;
}

/**
 * Reads a place as people type or paste it: decimal degrees with points or commas, degrees,
 * minutes and seconds, compass letters, or a link from a maps app. Gives `{place}`, or a
 * `{problem}` for anything that could mean two places or none.
 */
export function parseCoordinates(text = '') {
  const typed = text.trim();
  if (!typed) return {problem: 'blank'};
  const isLink = /:\/\/|^geo:|\.[a-z]{2,}\//i.test(typed);
  const place = isLink
    ? fromLink(typed.slice(0, LONGEST_LINK))
    : fromText(typed);
  if (!place) return {problem: isLink ? 'link' : 'unreadable'};
  const beyond = ['lat', 'lng'].find(
    axis => Math.abs(place[axis]) > LIMITS[axis].max,
  );
  return beyond ? {problem: beyond} : {place};
}

/** To six decimals, which is about ten centimetres. */
export const formatCoordinates = ({lat, lng}) =>
  [lat, lng].map(degrees => Number(degrees.toFixed(6))).join(', ');
