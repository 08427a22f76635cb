import {LANGUAGES} from '@punchwell/rules/limits';
import Handlebars from 'handlebars';
import {translator} from '../translations/index.js';
import {layout} from './layout.js';

export const languageOf = ({query, language}) =>
  LANGUAGES.includes(query.lang) ? query.lang : language;

const text = (key, {hash, data}) => translator(data.root.language)(key, hash);

/**
 * Makes `sendPage(reply, {page, ...values})` for a feature's public pages, none of which uses a
 * script. In them, `{{t 'kinds' kind name=name}}` is the text `<texts>.kinds.<kind>`.
 */
export function compilePages(texts, sources, partials) {
  const templates = Handlebars.create();
  templates.registerPartial({layout, ...partials});
  templates.registerHelper({
    text,
    t(...parts) {
      const options = parts.pop();
      return text([texts, ...parts].join('.'), options);
    },
    paragraphs: whole => whole.split('\n'),
    link: (path, {data}) => `${path}?lang=${data.root.language}`,
  });
  const pages = Object.fromEntries(
    Object.entries(sources).map(([name, source]) => [
      name,
      templates.compile(source.trim()),
    ]),
  );

  return function sendPage(reply, {page, ...values}) {
    const language = languageOf(reply.request);
    const otherLanguages = LANGUAGES.filter(code => code !== language).map(
      code => ({code, name: translator(code)('privacy.web.language')}),
    );
    return reply
      .type('text/html; charset=utf-8')
      .send(pages[page]({...values, language, otherLanguages}));
  };
}
