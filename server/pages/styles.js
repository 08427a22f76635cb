const FONTS = [
  ['Poppins', 600, 'Poppins-SemiBold.ttf'],
  ['Nunito', 400, 'Nunito-Regular.ttf'],
];

export const FONT_FILES = FONTS.map(([, , file]) => file);

const fontFace = ([family, weight, file]) =>
  `@font-face { font-family: ${family}; font-weight: ${weight}; font-display: swap; src: url(/fonts/${file}); }`;

/** The app's look (LOOK.md) as a style sheet. */
export const STYLES = `
${FONTS.map(fontFace).join('\n')}
:root {
  color-scheme: light dark;
  --brand: #006EC2; --danger: #D50A0A; --green: #4BCE97; --yellow: #F5CD47; --coral: #F87168; --blue: #579DFF;
  --link: #006EC2; --page: #F1F2F3; --card: #FFFFFF; --text: #2E2929; --secondary: #5E5E5E;
  --divider: #E3E3ED; --border: #8888B3; --error: #D50A0A; --wash: #FEECEB;
  --heading: Poppins, system-ui, sans-serif;
}
@media (prefers-color-scheme: dark) {
  :root {
    --link: #0084E8; --page: #040B11; --card: #0D1B2A; --text: #EBEBF0; --secondary: #A4A4AD;
    --divider: #35383F; --border: #606672; --error: #F87168; --wash: #381E24;
  }
}
* { box-sizing: border-box; margin: 0; }
body { background: var(--page); color: var(--text); font: 1rem/1.5 Nunito, system-ui, sans-serif; overflow-wrap: break-word; }
a { color: var(--link); }
:focus-visible { outline: 2px solid var(--link); outline-offset: 2px; }
h1 { font: 600 1.375rem/1.35 var(--heading); }
h2 { font: 600 1rem/1.4 var(--heading); }
h3, label, strong { font: 600 .875rem/1.5 var(--heading); }
ul { display: grid; gap: 8px; padding-left: 20px; }

header { background: var(--card); }
header nav, main, footer { max-width: 40rem; margin: 0 auto; padding: 0 19px; }
header nav { display: flex; align-items: center; gap: 10px; min-height: 56px; }
header strong { flex: 1; font-size: 1.125rem; }
header a, footer a { display: inline-flex; align-items: center; min-height: 48px; }
main, .card, form { display: flex; flex-direction: column; gap: 12px; }
main { padding-block: 24px 12px; }
main > h2 { margin-top: 12px; }
footer { display: flex; flex-wrap: wrap; justify-content: center; column-gap: 24px; padding-bottom: 24px; font-size: .875rem; }

.card { padding: 15px; border-radius: 19px; background: var(--card); box-shadow: 0 2px 8px #0D1B2A12; }
.quiet, dt { color: var(--secondary); }
.small, dl { font-size: .875rem; }
.centred { text-align: center; }
.problem { padding: 12px 15px; border-radius: 11px; background: var(--wash); }
.error { color: var(--error); font-size: .875rem; }
.disc { flex: none; width: 28px; height: 28px; border-radius: 50%; background: var(--blue); fill: none; stroke: #2E2929; stroke-width: 2; stroke-linecap: round; stroke-linejoin: round; }
main > .disc { align-self: center; width: 68px; height: 68px; }
.disc.goes { background: var(--coral); }
.disc.stays { background: var(--green); }
.disc.waiting { background: var(--yellow); }

.rows div { display: flex; flex-wrap: wrap; column-gap: 12px; padding: 8px 0; }
.rows div + div, .choice + .choice, .pairs { border-top: 1px solid var(--divider); }
.rows { margin-block: -8px; }
.rows dd { margin-left: auto; text-align: right; }
.pairs { display: grid; grid-template-columns: 2fr 3fr; gap: 12px; padding-top: 12px; }
.point { display: flex; gap: 12px; }
.point p + p { margin-top: 6px; }

.field { display: grid; gap: 6px; }
.field input { width: 100%; min-height: 50px; padding: 0 14px; border: 1px solid var(--border); border-radius: 11px; background: none; color: inherit; font: inherit; }
.field input:focus-visible { outline-offset: -1px; }
.field input[aria-invalid] { border-color: var(--error); }
.field input.digits { font: 600 1.375rem var(--heading); letter-spacing: .3em; text-align: center; }
.check { display: flex; align-items: center; gap: 12px; min-height: 48px; }
.check input { flex: none; width: 22px; height: 22px; accent-color: var(--brand); }

.steps { display: grid; gap: 20px; padding: 0; list-style: none; counter-reset: step; }
.steps li { display: grid; grid-template-columns: 28px minmax(0, 1fr); gap: 8px 12px; align-items: center; }
.steps li::before { counter-increment: step; content: counter(step); align-self: start; border-radius: 50%; background: var(--blue); color: #2E2929; font: 600 .875rem/28px var(--heading); text-align: center; }
.steps li > * { grid-column: 2; }
.host { color: var(--text); overflow-wrap: anywhere; user-select: all; }

.button { display: grid; place-items: center; text-align: center; text-decoration: none; }
button, .button { min-height: 50px; padding: 8px 16px; border: 1.5px solid transparent; border-radius: 11px; background: var(--brand); color: #FFFFFF; font: 600 .875rem var(--heading); cursor: pointer; }
button:active, .button:active { opacity: .7; }
button.danger { background: var(--danger); }
.outline, button.link { background: none; color: var(--link); }
.outline { border-color: var(--link); }
.choices { gap: 0; padding-block: 4px; }
button.choice { display: grid; grid-template-columns: 1fr auto; align-items: center; column-gap: 12px; padding: 10px 4px 10px 0; border-width: 1px 0 0; border-radius: 0; background: none; color: var(--error); font: inherit; text-align: left; }
button.account { color: inherit; }
button.choice::after { content: ''; grid-area: 1 / 2 / 3; width: 9px; height: 9px; border: solid var(--secondary); border-width: 2px 2px 0 0; rotate: 45deg; }
`;
