// Some names are also English or Spanish words. These rules tell "Will covered" from "will cover",
// and "with May" from "in May". All words here are in lower case, without accents.

const setOf = text => new Set(text.trim().split(/\s+/));

/** Alone, these name nobody. */
export const PARTICLES = setOf(
  'al bin da de del der di do dos el la las le los van von y',
);

const MONTHS = setOf('april may june august march abril mayo julio');

const ALSO_NAMES = setOf(`
  amber angel art ash august april autumn basil bear berry bill blaze bob bud buddy can candy
  chance charity chase cherry chip chuck clay cliff crystal daisy dash dawn dean destiny don dot
  drew duke dusty earl eve faith fern flint ford frank friday gene ginger grace grant guy harmony
  hazel heather holly honey hope hunter iris ivy jack jade jay joy june justice kit lance lane lily
  lucky major march mark mason max may melody mercy miles min misty monday nick noon olive pat
  patience pearl penny pepper pierce precious prince ray reed rich river rob robin rock rod rose
  ruby sage sandy sky skip spring star sue summer sun sunday sunny trip violet wade will winter
  back baker ball banks barber bell best black brown butcher butler call carpenter case church close
  cook cross day early field fish fisher fry gardener gold good gray green hall hand head hill house
  key king lamb law little long love low marsh new nurse page park porter post power price rice
  short small stone street strong swift walker wall ward waters weeks wells west white wood young
  abril alba alma amparo aurora blanca celeste clara consuelo cruz dolores domingo dulce esperanza
  estrella flor gloria julio justo linda luna luz mar mayo mercedes nieves paloma paz pilar rocio
  rosa salvador santos sol soledad victoria blanco bravo bueno calle campos casas castillo costa
  cuesta flores franco fuentes guerra leon mesa moreno parada prado rey reyes rios salas torres
`);

const BEFORE_A_NAME = setOf(`
  and ask asked by cover covered covering covers dr for from mr mrs ms per replace replaces tell
  thanks to told train with a con de gracias para por segun sr sra y
`);

const AFTER_A_NAME = setOf(`
  and came can cannot closes could covers did does forgot gave got had has is knows left made may
  must needs opens said saw says sent should starts takes to told took wants was went will works
  would cubre dice dijo es esta estaba estuvo fue hizo puede tiene tuvo va vino y
`);

const BEFORE_A_MONTH = setOf(`
  after before during early in last late mid next of since this through till until desde en hasta
`);

export const fold = text =>
  text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();

export const isOrdinary = word =>
  ALSO_NAMES.has(word) || /^[a-z]{1,2}$/.test(word);

/** Whether no word of `found` starts in lower case, but for particles. */
export const isCapitalised = ({found}) =>
  found
    .match(/[\p{L}\p{M}\p{N}]+/gu)
    .every(word => !/^\p{Ll}/u.test(word) || PARTICLES.has(word));

/** Whether `found` ends a text, set apart from the rest. */
export const isSignature = ({before, after}) =>
  /([-–—~/.,;:!(\n]|\b(by|per|signed|thanks|por|firma|gracias))\s*$/i.test(
    before,
  ) && /^(\s+\p{Lu})?[\s.)]*$/u.test(after);

/** Whether a single word, `found` between `before` and `after`, is used as someone's name. */
export function readsAsName(match) {
  const {found, before, after} = match;
  const [, previous = ''] = fold(before).match(/(\w+)[ -]+$/) ?? [];
  const [, next = ''] = after.match(/^ +([\p{L}\p{M}\p{N}]+)/u) ?? [];
  const isDate =
    MONTHS.has(fold(found)) &&
    (BEFORE_A_MONTH.has(previous) ||
      /^\d/.test(next) ||
      /\d(st|nd|rd|th| de)? *$/.test(before));
  // "covered" and "llegó", but not "need".
  const isPastTense = /([^e]ed|o\u0301)$/i.test(next);
  return (
    isCapitalised(match) &&
    !isDate &&
    (BEFORE_A_NAME.has(previous) ||
      AFTER_A_NAME.has(fold(next)) ||
      isPastTense ||
      /^['’]s\b/i.test(after) ||
      isSignature(match))
  );
}
