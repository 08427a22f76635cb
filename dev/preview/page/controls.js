import {byId, poll} from './dom.js';

const form = byId('controls');
const fields = form.elements;

function parseCoordinates(text) {
  const numbers = text.match(/-?\d+(\.\d+)?/g) ?? [];
  const [lat, lng] = numbers.map(Number);
  return numbers.length === 2 && Math.abs(lat) <= 90 && Math.abs(lng) <= 180
    ? {lat, lng}
    : null;
}

function changesFrom(field) {
  if (field !== fields.coordinates) {
    const value = field.type === 'checkbox' ? field.checked : field.value;
    return {[field.name]: value};
  }
  const position = field.value ? parseCoordinates(field.value) : 'onSite';
  field.setCustomValidity(position ? '' : 'Write them like 41.88, -87.62');
  return field.reportValidity() ? {position} : null;
}

function show(values) {
  for (const radio of form.querySelectorAll('[type=radio]')) {
    radio.checked = values[radio.name] === radio.value;
  }
  const {lat, lng} = values.position;
  fields.coordinates.value = lat === undefined ? '' : `${lat}, ${lng}`;
  fields.offline.checked = values.offline;
  fields.background.checked = values.background;
  byId('away').hidden = !values.background;
}

async function showSites({device, controls, findSites}) {
  const session = await device.keychain.read();
  const names = (await findSites(session?.userId)).map(({name}) => name);
  const listed = [...fields.site.options].map(({value}) => value);
  if (String(names) !== String(listed)) {
    const {site} = controls.get();
    fields.site.replaceChildren(
      ...names.map(name => new Option(name, name, false, name === site)),
    );
    fields.site.hidden = names.length === 0;
  }
}

/** Keeps the form in step with the controls of the phone in `frame`, both ways. */
export function connectControls(frame) {
  const phone = () => frame.contentWindow?.phone;

  frame.onload = () => {
    // There is no phone when the app failed to build.
    form.inert = !phone();
    if (phone()) {
      show(phone().controls.get());
      phone().controls.subscribe(show);
    }
  };
  form.inert = true;
  form.onsubmit = event => event.preventDefault();
  form.onchange = ({target}) => {
    const changes = changesFrom(target);
    if (changes) {
      phone().controls.set(changes);
    }
  };
  poll(async () => phone() && showSites(phone()));
}
