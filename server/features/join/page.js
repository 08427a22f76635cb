import {compilePages} from '../../pages/compile.js';

const openApp = look => `
<a class="button ${look}" href="{{appLink}}">{{t 'open'}}</a>
<p class="quiet small">{{t 'orType'}} <strong class="host">{{host}}</strong></p>`;

const browser = look => `
<section class="card">
  <h2>{{t 'inBrowser'}}</h2>
  <p>{{t 'nothingToInstall'}}</p>
  <a class="button ${look}" href="/app">{{t 'useBrowser'}}</a>
</section>`;

const join = `
{{#> layout heading=(t 'title') path='/join'}}
  <h1>{{t 'title'}}</h1>
  <p class="quiet">{{t 'intro'}}</p>
  {{#if stores}}
    <section class="card">
      <h2>{{t 'withApp'}}</h2>
      <ol class="steps">
        <li>
          <p>{{t 'get'}}</p>
          {{#each stores}}<a class="button" href="{{url}}">{{t platform}}</a>{{/each}}
        </li>
        <li><p>{{t 'comeBack'}}</p>${openApp('')}</li>
      </ol>
    </section>
    ${browser('outline')}
  {{else}}
    ${browser('')}
    <section class="card"><h2>{{t 'haveApp'}}</h2>${openApp('outline')}</section>
  {{/if}}
  <p class="quiet">{{t 'signIn'}}</p>
{{/layout}}`;

const sendPage = compilePages('team.join', {join});

/** The store links that are set. A phone is offered only its own. */
function storesFor({IOS_APP_URL, ANDROID_APP_URL}, userAgent = '') {
  const stores = [
    {platform: 'ios', url: IOS_APP_URL, sign: /iPhone|iPad/},
    {platform: 'android', url: ANDROID_APP_URL, sign: /Android/},
  ];
  const own = stores.find(({sign}) => sign.test(userAgent));
  return (own ? [own] : stores).filter(({url}) => url);
}

export function sendJoinPage({settings}, {headers}, reply) {
  const {host} = new URL(settings.PUBLIC_URL);
  return sendPage(reply, {
    page: 'join',
    host,
    // One build can't claim every employer's domain, so the app has a scheme of its own.
    appLink: `punchwell://join/${host}`,
    stores: storesFor(settings, headers['user-agent']),
  });
}
