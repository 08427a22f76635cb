import {buffer} from 'node:stream/consumers';
import {LANGUAGES} from '@punchwell/rules/limits';
import encodeQR from 'qr';
import {translator} from '../../translations/index.js';

// In points, on a Letter page. It all lies within A4's width too.
const PAGE = {size: 'LETTER', margin: 72};
const CODE_SIDE = 380;
const [TEXT, QUIET, BRAND] = ['#2E2929', '#5E5E5E', '#006EC2'];

function drawCode(doc, link) {
  const rows = encodeQR(link, 'raw', {ecc: 'quartile', border: 4});
  const cell = CODE_SIDE / rows.length;
  const [left, top] = [(doc.page.width - CODE_SIDE) / 2, doc.y];
  rows.forEach((row, y) =>
    row.forEach((isDark, x) => {
      if (isDark) doc.rect(left + x * cell, top + y * cell, cell, cell);
    }),
  );
  doc.fill('#000000');
  doc.y = top + CODE_SIDE;
}

/** A page for the staff room's wall, with the QR code of /join. It has every language, `language` first. */
export async function makePoster({settings, fonts}, language) {
  // It is large, and rarely needed.
  const {default: PDFDocument} = await import('pdfkit');
  const texts = [...new Set([language, ...LANGUAGES])].map(code =>
    translator(code)('team.poster', {returnObjects: true}),
  );
  const [first, ...others] = texts;
  const link = `${settings.PUBLIC_URL}/join`;
  const heading = await fonts.read('Poppins-SemiBold.ttf');
  const body = await fonts.read('Nunito-Regular.ttf');

  const doc = new PDFDocument({
    ...PAGE,
    font: body,
    lang: language,
    info: {Title: first.title},
  });
  const write = (text, font, size, colour) =>
    doc.font(font).fontSize(size).fill(colour).text(text, {align: 'center'});

  write(first.title, heading, 28, TEXT);
  others.forEach(({title}) => write(title, heading, 18, QUIET));
  doc.moveDown(0.5);
  drawCode(doc, link);
  write(link.replace('https://', ''), heading, 18, BRAND);
  texts.forEach(({text}, i) => {
    doc.moveDown(0.8);
    write(text, body, 15, i === 0 ? TEXT : QUIET);
  });
  doc.end();
  return buffer(doc);
}
