import {connectControls} from './controls.js';
import {byId, getJson, poll, setDrawer, whenChanged} from './dom.js';
import {enterCode, openKiosk, restartApp, signIn} from './signIn.js';

let starting;

const ADVICE = byId('advice').textContent;

function advise(text = '') {
  sessionStorage.advice = text;
  byId('advice').textContent = text || ADVICE;
}

async function signInAs({name, email}) {
  const hint = byId('hint');
  setDrawer(false);
  hint.textContent = `Signing in as ${name}…`;
  byId('logins').inert = true;
  try {
    await starting;
    if (sessionStorage.advice) setDesk(false);
    advise();
    await signIn(email);
    hint.textContent = 'Click one to switch';
  } catch {
    hint.textContent = 'That didn’t work. The phone says why.';
  }
  byId('logins').inert = false;
}

async function showKiosk({target: button}) {
  button.disabled = true;
  try {
    await starting;
    setDesk(true);
    advise(await openKiosk());
  } catch ({message}) {
    advise(message);
  }
  button.disabled = false;
}

function loginButton(login) {
  const button = byId('login').content.firstElementChild.cloneNode(true);
  button.querySelector('strong').textContent = login.name;
  button.querySelector('span').textContent = login.label;
  button.querySelector('small').textContent = login.email;
  button.onclick = () => signInAs(login);
  return button;
}

const showLogins = whenChanged(logins => {
  byId('logins').replaceChildren(...logins.map(loginButton));
  byId('kiosk').hidden = logins.length === 0;
  byId('no-logins').hidden = logins.length > 0;
});

const showMail = whenChanged(mail => {
  byId('no-mail').hidden = Boolean(mail);
  byId('mail').hidden = !mail;
  byId('mail-to').textContent = mail && `to ${mail.to}`;
  byId('mail-subject').textContent = mail?.subject;
  byId('mail-text').textContent = mail?.text;
  Object.assign(byId('code'), {
    hidden: !mail?.code,
    textContent: mail?.code,
    onclick() {
      setDrawer(false);
      enterCode(mail.code);
    },
  });
});

const runVersion = whenChanged(() => (starting = restartApp()));

/** Gives the app the whole window, where it has its desk layout, or puts it back in the phone. */
function setDesk(on) {
  sessionStorage.desk = on ? 'yes' : '';
  byId('desk').ariaPressed = String(on);
  document.body.classList.toggle('desk', on);
  setDrawer(false);
}

async function reset({target: button}) {
  const question =
    'Erase everything in the development database, and start again with the demo team?';
  if (!confirm(question)) {
    return;
  }
  const {textContent} = button;
  Object.assign(button, {disabled: true, textContent: 'Resetting…'});
  try {
    const response = await fetch('/preview/data', {method: 'DELETE'});
    if (!response.ok) {
      throw await response.json();
    }
    // The app goes first, so that it can't write to the phone's disk again.
    byId('app').remove();
    indexedDB.deleteDatabase(sessionStorage.database);
    sessionStorage.clear();
    location.reload();
  } catch ({message}) {
    alert(message);
    Object.assign(button, {disabled: false, textContent});
  }
}

advise(sessionStorage.advice);
byId('kiosk').onclick = showKiosk;
byId('reset').onclick = reset;
byId('restart').onclick = () => {
  setDrawer(false);
  restartApp();
};
byId('drawer').onclick = ({target}) =>
  setDrawer(target.ariaExpanded !== 'true');
byId('desk').onclick = () => setDesk(!sessionStorage.desk);
setDesk(Boolean(sessionStorage.desk));
setDrawer(!sessionStorage['keychain/session'] && !sessionStorage.advice);

connectControls(byId('app'));
poll(async () => {
  const {version, logins, mail} = await getJson('/preview/state');
  runVersion(version);
  showLogins(logins);
  showMail(mail);
});
