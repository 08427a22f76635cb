import {STYLES} from './styles.js';

const ICONS = {
  goes: 'M5 7h14M10 4h4M7 7l1 13h8l1-13',
  stays: 'M5 12.5l4.5 4.5L19 7.5',
  follows: 'M5 12h14M13 6l6 6-6 6',
  waiting: 'M12 5v7l5 3',
};

export const disc = name => `
<svg class="disc ${name}" aria-hidden="true" viewBox="-8 -8 40 40"><path d="${ICONS[name]}"/></svg>`;

const point = name => `
<div class="point">
  ${disc(name)}
  <div>
    <strong>{{t '${name}'}}</strong>
    {{#each (paragraphs (t 'erasures' scope '${name}'))}}<p>{{this}}</p>{{/each}}
  </div>
</div>`;

/** The parts that pages share. */
export const PARTIALS = {
  layout: `<!doctype html>
<html lang="{{language}}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{heading}} · Punchwell</title>
  <link rel="icon" href="data:,">
  <style>${STYLES}</style>
</head>
<body>
  <header>
    <nav>
      <svg aria-hidden="true" width="32" height="32" viewBox="0 0 96 96">
        <rect width="96" height="96" rx="22" fill="#006EC2"/>
        <path d="M26 44a24 24 0 1 1 24 24H38v6a6 6 0 0 1-12 0Z" fill="#FFFFFF"/>
        <path d="M41 43l8 8 12-15" fill="none" stroke="#006EC2" stroke-width="6" stroke-linecap="round" stroke-linejoin="round"/>
      </svg>
      <strong>Punchwell</strong>
      {{#if path}}
        {{#each otherLanguages}}
          <a href="{{../path}}?lang={{code}}" lang="{{code}}" hreflang="{{code}}">{{name}}</a>
        {{/each}}
      {{/if}}
    </nav>
  </header>
  <main>{{> @partial-block}}</main>
  <footer>
    <a href="{{link '/privacy'}}">{{t 'notice.title'}}</a>
    <a href="{{link '/delete-my-data'}}">{{t 'web.title'}}</a>
  </footer>
</body>
</html>`,

  rows: `
<dl class="rows">
  {{#each rows}}<div><dt>{{label}}</dt><dd>{{value}}</dd></div>{{/each}}
</dl>`,

  consequences: ['goes', 'stays', 'follows'].map(point).join(''),

  ticket: '<input type="hidden" name="ticket" value="{{ticket}}">',

  back: `
<form method="post" action="{{link '/delete-my-data/choices'}}">
  {{> ticket}}
  <button class="outline">{{label}}</button>
</form>`,
};
