import {LIMITS} from '../limits.js';

const MOST_MB = LIMITS.importBytes.max / 2 ** 20;

export default {
  last_manager: {
    status: 409,
    en: 'The organisation needs an active manager. Make someone else a manager first.',
    es: 'La organización necesita un gerente activo. Primero nombra gerente a otra persona.',
  },
  email_needed: {
    status: 400,
    en: 'Only an employee can be without an email address. Every other role signs in with one.',
    es: 'Solo un empleado puede no tener correo. Los demás roles inician sesión con uno.',
  },
  person_erased: {
    status: 409,
    en: 'This person’s account was deleted, so it can’t be changed.',
    es: 'La cuenta de esta persona fue eliminada y no se puede modificar.',
  },
  not_clocked_in: {
    status: 409,
    en: 'Your location is shared only while you are clocked in.',
    es: 'Tu ubicación solo se comparte mientras tienes la entrada marcada.',
  },
  site_unknown: {
    status: 404,
    en: 'That work site does not exist.',
    es: 'Ese lugar de trabajo no existe.',
  },
  site_retired: {
    status: 409,
    en: '{{site}} is retired. Restore it or choose another site.',
    es: '{{site}} está retirado. Restáuralo o elige otro lugar de trabajo.',
  },
  file_unreadable: {
    status: 0,
    en: 'That file couldn’t be opened. Save a copy on this device, and choose that.',
    es: 'No se pudo abrir ese archivo. Guarda una copia en este dispositivo y elígela.',
  },
  import_too_large: {
    status: 413,
    en: `That list is over ${MOST_MB} MB. Split it, or take out the columns that you don’t need.`,
    es: `Esa lista pasa de ${MOST_MB} MB. Divídela o quita las columnas que no necesites.`,
  },
  import_too_many_rows: {
    status: 413,
    en: 'That list has more than {{limit, number}} rows. Split it into smaller ones.',
    es: 'Esa lista tiene más de {{limit, number}} filas. Divídela en varias.',
  },
  import_far_cell: {
    status: 413,
    en: 'That workbook has something as far out as cell {{cell}}. Copy just the people to a new workbook.',
    es: 'Ese libro tiene algo tan lejos como en la celda {{cell}}. Copia solo las personas a un libro nuevo.',
  },
  import_too_much: {
    status: 413,
    en: 'That file holds too much once it is opened. Copy just the people to a new sheet, and save it as CSV.',
    es: 'Ese archivo contiene demasiado al abrirlo. Copia solo las personas a una hoja nueva y guárdala como CSV.',
  },
  import_old_workbook: {
    status: 415,
    en: 'That is an old Excel file (.xls), or one with a password. Save it as .xlsx or CSV, with no password.',
    es: 'Es un archivo antiguo de Excel (.xls) o tiene contraseña. Guárdalo como .xlsx o CSV, sin contraseña.',
  },
  import_numbers: {
    status: 415,
    en: 'That is a Numbers file. In Numbers, choose Export, then Excel or CSV.',
    es: 'Es un archivo de Numbers. En Numbers, elige Exportar y luego Excel o CSV.',
  },
  import_pdf: {
    status: 415,
    en: 'That is a PDF, which has no rows to read. Export the list as CSV or Excel, or paste its rows.',
    es: 'Es un PDF y no tiene filas que leer. Exporta la lista como CSV o Excel, o pega sus filas.',
  },
  import_not_table: {
    status: 415,
    en: 'That isn’t a CSV file or an Excel workbook (.xlsx). Open it in a spreadsheet, and save it as one of those.',
    es: 'No es un archivo CSV ni un libro de Excel (.xlsx). Ábrelo en una hoja de cálculo y guárdalo en uno de esos formatos.',
  },
  import_encoding: {
    status: 400,
    en: 'The accents in that file can’t be read. Save it again as “CSV UTF-8” or as an Excel workbook.',
    es: 'No se pueden leer los acentos de ese archivo. Guárdalo de nuevo como “CSV UTF-8” o como libro de Excel.',
  },
  import_damaged: {
    status: 400,
    en: 'That workbook is damaged or incomplete. Open it, and save it again.',
    es: 'Ese libro está dañado o incompleto. Ábrelo y vuelve a guardarlo.',
  },
  import_open_quote: {
    status: 400,
    en: 'A quotation mark (") near row {{row}} is never closed. Close it or take it out.',
    es: 'Unas comillas (") cerca de la fila {{row}} no se cierran. Ciérralas o quítalas.',
  },
  import_empty: {
    status: 400,
    en: 'That list has no people in it.',
    es: 'Esa lista no tiene personas.',
  },
  import_no_headings: {
    status: 400,
    en: 'No column is headed as the name. Add a row of headings, such as Name and Email, or choose the columns.',
    es: 'Ninguna columna tiene el encabezado del nombre. Agrega una fila de encabezados, como Nombre y Correo, o elige las columnas.',
  },
};
