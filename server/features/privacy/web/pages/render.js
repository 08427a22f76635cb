import {LANGUAGES} from '@punchwell/rules/limits';
import Handlebars from 'handlebars';
import {translator} from '../../../../translations/index.js';
import * as deleteMyData from './deleteMyData.js';
import {PARTIALS} from './layout.js';
import {notice} from './notice.js';

const templates = Handlebars.create();

templates.registerPartial(PARTIALS);
templates.registerHelper({
  /** `{{t 'kinds' kind 'title' name=name}}` is the text `privacy.kinds.<kind>.title`. */
  t(...parts) {
    const {hash, data} = parts.pop();
    return translator(data.root.language)(`privacy.${parts.join('.')}`, hash);
  },
  paragraphs: text => text.split('\n'),
  link: (path, {data}) => `${path}?lang=${data.root.language}`,
});

const PAGES = Object.fromEntries(
  Object.entries({...deleteMyData, notice}).map(([name, source]) => [
    name,
    templates.compile(source.trim()),
  ]),
);

export const languageOf = ({query, language}) =>
  LANGUAGES.includes(query.lang) ? query.lang : language;

/** Answers with a public page. None of them uses a script. */
export function sendPage(reply, {page, ...values}) {
  const language = languageOf(reply.request);
  const otherLanguages = LANGUAGES.filter(code => code !== language).map(
    code => ({code, name: translator(code)('privacy.web.language')}),
  );
  return reply
    .type('text/html; charset=utf-8')
    .send(PAGES[page]({...values, language, otherLanguages}));
}
