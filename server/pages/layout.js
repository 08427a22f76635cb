import {STYLES} from './styles.js';

/** The frame of every public page. */
export const layout = `<!doctype html>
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
    <a href="{{link '/privacy'}}">{{text 'privacy.notice.title'}}</a>
    <a href="{{link '/delete-my-data'}}">{{text 'privacy.web.title'}}</a>
  </footer>
</body>
</html>`;
