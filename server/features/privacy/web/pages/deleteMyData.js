import {disc} from './layout.js';

const INVALID =
  '{{#if problem}}aria-invalid="true" aria-describedby="problem"{{/if}}';
const PROBLEM =
  '{{#if problem}}<p id="problem" class="error" role="alert">{{problem}}</p>{{/if}}';

const accountList = name => `
<form class="card choices" method="post" action="{{link '/delete-my-data/choices'}}">
  {{#each ${name}}}
    <button class="choice account" name="ticket" value="{{ticket}}">
      <strong>{{name}}</strong>
      <span class="quiet small">{{userName}}</span>
    </button>
  {{/each}}
</form>`;

const OTHERS = `{{#if others}}<h2>{{t 'web.others'}}</h2>${accountList('others')}{{/if}}`;

const FINISH = `
<form method="post" action="{{link '/delete-my-data/finish'}}">
  {{> ticket}}
  <button class="link">{{t 'web.finish'}}</button>
</form>`;

export const address = `
{{#> layout heading=(t 'web.title') path='/delete-my-data'}}
  <h1>{{t 'web.title'}}</h1>
  <p class="quiet">{{t 'web.intro'}}</p>
  <form class="card" method="post" action="{{link '/delete-my-data/code'}}" novalidate>
    <div class="field">
      <label for="email">{{t 'web.email'}}</label>
      <input id="email" name="email" type="email" value="{{email}}" autocomplete="email" required ${INVALID}>
      ${PROBLEM}
    </div>
    <button>{{t 'web.sendCode'}}</button>
  </form>
  <p class="centred"><a href="{{link '/delete-my-data/kiosk'}}">{{t 'web.noEmail'}}</a></p>
{{/layout}}`;

export const kiosk = `
{{#> layout heading=(t 'web.title') path='/delete-my-data/kiosk'}}
  <h1>{{t 'web.title'}}</h1>
  <p class="quiet">{{t 'web.kioskText'}}</p>
  <form class="card" method="post" action="{{link '/delete-my-data/kiosk'}}">
    <div class="field">
      <label for="dataCode">{{t 'web.dataCode'}}</label>
      <input id="dataCode" name="dataCode" autocapitalize="characters" autocomplete="off" spellcheck="false" required ${INVALID}>
      ${PROBLEM}
    </div>
    <button>{{t 'web.continue'}}</button>
  </form>
{{/layout}}`;

export const code = `
{{#> layout heading=(t 'web.codeTitle')}}
  <h1>{{t 'web.codeTitle'}}</h1>
  <p class="quiet">{{t 'web.codeText' email=email}}</p>
  <form class="card" method="post" action="{{link '/delete-my-data/verify'}}">
    <input type="hidden" name="email" value="{{email}}">
    <div class="field">
      {{#if isLong}}
        <label for="code">{{t 'web.longCode'}}</label>
        <input id="code" name="code" autocapitalize="characters" autocomplete="off" spellcheck="false" required ${INVALID}>
      {{else}}
        <label for="code">{{t 'web.code'}}</label>
        <input id="code" name="code" class="digits" inputmode="numeric" autocomplete="one-time-code" required ${INVALID}>
      {{/if}}
      ${PROBLEM}
    </div>
    <button>{{t 'web.continue'}}</button>
  </form>
  {{#if ticket}}{{> back label=(t 'web.back')}}{{/if}}
  <form method="post" action="{{link '/delete-my-data/code'}}">
    <button class="link" name="email" value="{{email}}">{{t 'web.resend'}}</button>
  </form>
  <p class="quiet small centred">{{t 'web.noCode'}}</p>
{{/layout}}`;

export const employers = `
{{#> layout heading=(t 'web.employersTitle')}}
  <h1>{{t 'web.employersTitle'}}</h1>
  <p class="quiet">{{t 'web.employersText'}}</p>
  ${accountList('accounts')}
{{/layout}}`;

export const choices = `
{{#> layout heading=(t 'web.yourData')}}
  <h1>{{t 'web.yourData'}}</h1>
  <p class="quiet">{{t 'web.whose' name=name org=org minutes=minutes}}</p>
  <h2>{{t 'held'}}</h2>
  <form class="card" method="post" action="{{link '/delete-my-data/download'}}">
    {{> ticket}}
    {{> rows rows=held}}
    <button>{{t 'download.action'}}</button>
    <p class="quiet small centred">{{t 'download.detail'}}</p>
  </form>
  <h2>{{t 'erase'}}</h2>
  <form class="card choices" method="post" action="{{link '/delete-my-data/confirm'}}">
    {{> ticket}}
    {{#each scopes}}
      <button class="choice" name="scope" value="{{this}}">
        <strong>{{t 'erasures' this 'action'}}</strong>
        <span class="quiet small">{{t 'erasures' this 'detail'}}</span>
      </button>
    {{/each}}
  </form>
  ${OTHERS}
  ${FINISH}
{{/layout}}`;

export const confirmation = `
{{#> layout heading=(t 'erasures' scope 'title')}}
  <h1>{{t 'erasures' scope 'title'}}</h1>
  <p class="quiet">{{t 'web.accountAt' org=org}} {{t 'final'}}</p>
  <div class="card">{{> consequences}}</div>
  <form method="post" action="{{link '/delete-my-data/erase'}}">
    {{> ticket}}
    <input type="hidden" name="scope" value="{{scope}}">
    <label class="check"><input type="checkbox" required> {{t 'understood'}}</label>
    <button class="danger">{{t 'erasures' scope 'action'}}</button>
  </form>
  {{> back label=(t 'web.cancel')}}
{{/layout}}`;

export const receipt = `
{{#> layout heading=(t 'receipt.title')}}
  {{#if isPending}}
    ${disc('waiting')}
    <h1 class="centred">{{t 'receipt.pendingTitle'}}</h1>
    <p class="quiet centred">{{t 'receipt.pending'}}</p>
  {{else}}
    ${disc('stays')}
    <h1 class="centred">{{title}}</h1>
    <p class="quiet centred">{{former}} {{#if isMailed}}{{t 'receipt.mailed'}}{{/if}}</p>
  {{/if}}
  <div class="card">{{> rows rows=facts}}</div>
  {{#unless isPending}}
    <h2>{{t 'receipt.erased'}}</h2>
    <div class="card">{{> rows rows=counts}}</div>
  {{/unless}}
  {{#if hasAccount}}{{> back label=(t 'web.back')}}{{/if}}
  ${OTHERS}
  ${FINISH}
{{/layout}}`;

export const refused = `
{{#> layout heading=(t 'web.refused')}}
  <h1>{{t 'web.refused'}}</h1>
  <p class="problem" role="alert">{{problem}}</p>
  {{> back label=(t 'web.back')}}
{{/layout}}`;
