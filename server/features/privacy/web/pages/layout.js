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
