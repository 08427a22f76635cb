import {randomUUID} from 'node:crypto';
import {screen} from '@testing-library/react-native';
import {fill, gone, press} from '../kit/steps';
import {at} from '../support/time';

export {at, fill, gone, press};

export const shift = (day, from, to) => ({
  clockIn: at(day, from),
  clockOut: at(day, to),
});

export const see = text => screen.findAllByText(text);

export const seeLabel = label => screen.findAllByLabelText(label);

/** Sets a date or time field. */
export async function pick(label, value) {
  await press(new RegExp(`^${label}:`));
  await fill(value.includes(':') ? 'Pick a time' : 'Pick a date', value);
  await press('Done');
}

export async function goToDate(date) {
  await press(/Go to a date/);
  await fill('Pick a date', date);
  await press('Done');
}

export async function openTimesheets(world, as, options) {
  const phone = await world.renderApp({as, ...options});
  await press(/^Timesheet/, 'tab');
  return phone;
}

export async function openReview(world, manager) {
  const phone = await openTimesheets(world, manager);
  await press(/^Review/, 'radio');
  return phone;
}

/** A team whose employee needs no selfie. */
export const createTeam = (world, fields) =>
  world.createTeam({employee: {faceCheck: false}, ...fields});

/** Delivers a shift as a phone's queue would, long after it was punched. */
export async function deliverShift(
  world,
  {employee, site},
  {clockIn, clockOut},
) {
  const send = (path, time) =>
    employee.api.post(path, {
      clientId: randomUUID(),
      queued: true,
      at: time,
      sentAt: world.now(),
      lat: site.lat,
      lng: site.lng,
      accuracyM: 10,
    });
  const entry = await send('/entries', clockIn);
  return clockOut ? send(`/entries/${entry.id}/clock-out`, clockOut) : entry;
}
