import {connectControls} from './controls.js';
import {byId} from './dom.js';
import {showLogins, showMail} from './signIn.js';

async function reset({target: button}) {
  const question =
    'Erase everything in the development database, and start again with the demo team?';
  if (!confirm(question)) {
    return;
  }
  const {textContent} = button;
  Object.assign(button, {disabled: true, textContent: 'Resetting…'});
  const response = await fetch('/preview/data', {method: 'DELETE'});
  if (response.ok) {
    // The app goes first, so that it can't write to the phone's disk again.
    byId('app').remove();
    sessionStorage.clear();
    location.reload();
  } else {
    alert((await response.json()).message);
    Object.assign(button, {disabled: false, textContent});
  }
}

byId('reset').onclick = reset;
connectControls(byId('app'));
byId('app').src = '/app';
showLogins();
showMail();
