/** On the builders' site, at coordinates that nothing else has. */
export const SPOT = {lat: 41.88281234, lng: -87.62335678, accuracyM: 10};

export async function clockIn(phone) {
  await phone.tap('Clock In');
  await phone.control('Clock Out').waitFor();
}

export async function openPrivacy(phone) {
  await phone.tap('Settings');
  await phone.tap('Privacy and data');
}

export async function confirmWithTick(phone, action) {
  await phone.tap(/^I understand/);
  await phone.tap(action);
}

/** What the app has stored on a phone, by name. */
export async function storedOn(phone) {
  const files = Object.entries(await phone.disk());
  return Object.fromEntries(
    files.filter(([name]) => !name.startsWith('controls/')),
  );
}
