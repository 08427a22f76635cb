import {byId, getJson, poll} from './dom.js';

const EMAIL_FIELD = 'input[type=email], input[inputmode=email]';
const CODE_FIELD = 'input[autocomplete=one-time-code], input[maxlength="6"]';

/** Types `text` into the app's field if it is on screen, and else copies it. */
async function fillOrCopy(selector, text) {
  const {document: app} = byId('app').contentWindow;
  const field = [...app.querySelectorAll(selector)].findLast(input =>
    input.checkVisibility(),
  );
  if (field) {
    field.focus();
    // React doesn't notice a value that is assigned on the element itself.
    Reflect.set(HTMLInputElement.prototype, 'value', text, field);
    field.dispatchEvent(new Event('input', {bubbles: true}));
  } else {
    await navigator.clipboard.writeText(text);
  }
  byId('hint').textContent = `${field ? 'Filled in' : 'Copied'} ${text}`;
}

export async function showLogins() {
  for (const {name, email, label} of await getJson('/preview/logins')) {
    const button = byId('login').content.firstElementChild.cloneNode(true);
    button.querySelector('strong').textContent = name;
    button.querySelector('span').textContent = label;
    button.title = email;
    button.onclick = () => fillOrCopy(EMAIL_FIELD, email);
    byId('logins').append(button);
  }
}

export function showMail() {
  let shown = 'null';
  poll(async () => {
    const mail = await getJson('/preview/mail');
    if (JSON.stringify(mail) === shown) {
      return;
    }
    shown = JSON.stringify(mail);
    byId('no-mail').hidden = Boolean(mail);
    byId('mail').hidden = !mail;
    byId('mail-to').textContent = mail && `to ${mail.to}`;
    byId('mail-subject').textContent = mail?.subject;
    byId('mail-text').textContent = mail?.text;
    Object.assign(byId('code'), {
      hidden: !mail?.code,
      textContent: mail?.code,
      onclick: () => fillOrCopy(CODE_FIELD, mail.code),
    });
  });
}
