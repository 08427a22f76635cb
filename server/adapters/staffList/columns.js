import {hasNames} from '@punchwell/rules/peopleImport';
import {plainWords} from '@punchwell/rules/words';

const ADDRESS = '(e ?mail|correo|mail|e ?mails|correos)';
const STAFF =
  '(employee|emp|staff|worker|team member|associate|empleado|empleada|trabajador)';
const NUMBER = '(id|no|num|number|numero|nro|n|code|codigo|clave)';

/**
 * The headings of each field, likeliest first. They are matched without letter case, accents,
 * punctuation or small words such as "de".
 */
const HEADINGS = Object.entries({
  firstName: [
    `(${STAFF} |legal )?(first|given|fore) ?names?( s)?`,
    'first|fname|nombres|nombre s|primer nombre|nombre pila',
  ],
  middleName: ['(middle|additional) ?(name|initial)?|segundo nombre'],
  lastName: [
    `(${STAFF} |legal )?(last|family|sur) ?names?( s)?`,
    'last|lname|apellidos?( s)?|primer apellido|apellido (paterno|1)',
  ],
  secondLastName: [
    'segundo apellido|apellido (materno|2)|second (last name|surname)',
  ],
  name: [
    `(${STAFF} )?(full|legal|payroll) ?name|nombre completo|nombres? apellidos?|apellidos? nombres?`,
    `(${STAFF} ?)?names?( last first| first last)?|nombre( ${STAFF})?|(display|contact) name`,
    `${STAFF}s?|person|persona|colaborador`,
  ],
  email: [
    `(work contact )?(work|business|company) ${ADDRESS}( address)?|${ADDRESS}( electronico)? (work|trabajo|laboral|corporativo|empresa)`,
    `(${STAFF} |primary |contact |direccion )?${ADDRESS}( ?address| electronicos?| id| e)?( 1)?( value| valor)?( ${STAFF})?`,
    `(personal contact )?(personal|home|other|secondary|alternate) ${ADDRESS}( address)?|${ADDRESS}( electronico)? (personal|home|2( value| valor| address)?)`,
  ],
  payrollId: [
    `payroll ?${NUMBER}|${NUMBER} nomina|file( ${NUMBER})?`,
    `${STAFF} ?${NUMBER}|${NUMBER} ${STAFF}|legajo|gusto employee id`,
  ],
  status: [
    `(${STAFF} |position |employment )?status|(estado|estatus|situacion)( ${STAFF}| laboral)?|(is )?active|activo`,
  ],
  leftOn: [
    '(termination|term|separation|leaving) date|date terminated|terminated( on)?|archived|last day( work(ed)?)?',
    '(fecha )?(baja|cese|terminacion)',
  ],
  sites: [
    '(main |primary |home |work )?(locations?|sites?)|schedules?|lugar(es)?( trabajo)?|centro trabajo|sucursal(es)?|ubicacion',
  ],
  jobs: ['positions?|jobs?( titles?)?|roles?|puestos?|cargos?'],
}).map(([field, patterns]) => [
  field,
  patterns.map(each => new RegExp(`^(${each})$`)),
]);

const SMALL_WORDS = new Set([
  'de',
  'del',
  'la',
  'y',
  'of',
  'required',
  'optional',
  'obligatorio',
  'opcional',
]);
const LONGEST_HEADING = 80;

/** A heading's `{field, rank}`, or undefined. */
function meaningOf(cell) {
  if (cell.length > LONGEST_HEADING || cell.includes('@')) return undefined;
  const words = plainWords(
    cell
      .replace(/#|n\.?[º°]/gi, ' no ')
      .replace(/['’]s\b/i, '')
      .replace(/(?<=\p{Ll})(?=\p{Lu})/gu, ' '),
  );
  const heading = words.filter(word => !SMALL_WORDS.has(word)).join(' ');
  for (const [field, patterns] of HEADINGS) {
    const rank = patterns.findIndex(pattern => pattern.test(heading));
    if (rank >= 0) return {field, rank};
  }
  return undefined;
}

const namesSomeone = columns => hasNames(columns) || 'email' in columns;

/** Which of a row's headings is which field, as `{field: index}`. */
export function columnsOf(cells) {
  const meant = cells
    .map((cell, index) => ({...meaningOf(cell), index}))
    .filter(({field}) => field)
    .sort((a, b) => a.rank - b.rank);
  const columns = {};
  for (const {field, index} of meant) {
    if (!(field in columns)) columns[field] = index;
    else if (field === 'email') columns.otherEmail ??= index;
  }
  // Beside "Apellidos" or "Surname", "Nombre" and "Name" may be just the first name.
  if ('lastName' in columns && !('firstName' in columns) && 'name' in columns) {
    const {name: firstName, ...others} = columns;
    return {...others, firstName};
  }
  return columns;
}

/** The `row` that has the most `known` headings, with its `columns`. Null if there is none. */
export function findHeadings(rows) {
  let best = null;
  for (const row of rows) {
    const columns = columnsOf(row.cells);
    const known = Object.keys(columns).length;
    const isPerson = row.cells.some(cell => /\S@\S/.test(cell));
    // Of two that are alike, the narrower may be a title such as "Employees".
    const isBetter =
      !best ||
      known > best.known ||
      (known === best.known &&
        best.row.cells.filter(Boolean).length === 1 &&
        row.cells.filter(Boolean).length > 1);
    if (namesSomeone(columns) && !isPerson && isBetter)
      best = {row, columns, known};
  }
  return best;
}

/** For rows with no headings: the column of addresses, and the first one or two of words. */
export function guessColumns(rows) {
  const width = Math.max(...rows.map(({cells}) => cells.length));
  const values = Array.from({length: width}, (_, index) =>
    rows.map(({cells}) => cells[index]).filter(Boolean),
  );
  const mostly = (pattern, texts = []) =>
    texts.filter(text => pattern.test(text)).length > texts.length / 2;
  const isWords = texts => mostly(/^\p{L}[^@\d]*$/u, texts);

  const email = values.findIndex(texts => mostly(/@/, texts));
  const first = values.findIndex(isWords);
  const isSplit = !mostly(/ /, values[first]) && isWords(values[first + 1]);
  return {
    ...(email >= 0 && {email, name: email}),
    ...(first >= 0 && {name: first}),
    ...(first >= 0 &&
      isSplit && {name: undefined, firstName: first, lastName: first + 1}),
  };
}
