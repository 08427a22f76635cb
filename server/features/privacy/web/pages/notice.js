const section = name => `
<h2>{{t 'notice.${name}.title'}}</h2>
<div class="card">
  <ul>{{#each (t 'notice.${name}.points' returnObjects=true)}}<li>{{this}}</li>{{/each}}</ul>
</div>`;

export const notice = `
{{#> layout heading=(t 'notice.title') path='/privacy'}}
  <h1>{{t 'notice.title'}}</h1>
  <p class="quiet">{{t 'notice.intro'}}</p>

  <h2>{{t 'notice.schedule'}}</h2>
  {{#each kinds}}
    <section class="card">
      <div>
        <h3>{{t 'kinds' this 'title'}}</h3>
        <p>{{t 'notice.kinds' this}}</p>
      </div>
      <dl class="pairs">
        <div><dt>{{t 'who'}}</dt><dd>{{t 'kinds' this 'who' context=@root.context}}</dd></div>
        <div><dt>{{t 'kept'}}</dt><dd>{{t 'kinds' this 'kept'}}</dd></div>
      </dl>
    </section>
  {{/each}}

  ${section('face')}
  ${section('location')}
  ${section('others')}

  <h2>{{t 'notice.rights.title'}}</h2>
  <p>{{t 'notice.rights.text'}} <a href="{{link '/delete-my-data'}}">{{t 'notice.rights.link'}}</a>.</p>
  {{#each scopes}}
    <section class="card">
      <h3>{{t 'erasures' this 'action'}}</h3>
      {{> consequences scope=this}}
    </section>
  {{/each}}

  ${section('limits')}
{{/layout}}`;
