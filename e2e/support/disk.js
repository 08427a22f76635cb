function writeOnce(files) {
  if (location.pathname === '/app' && sessionStorage.length === 0) {
    for (const [name, value] of Object.entries(files)) {
      sessionStorage[name] = JSON.stringify(value);
    }
  }
}

/** Has a phone start with these controls, and signed in `as` someone. */
export const prepareDisk = (context, {as, controls = {}}) =>
  context.addInitScript(writeOnce, {
    'controls/values': controls,
    ...(as && {'keychain/session': {userId: as.id, token: as.token}}),
  });

/** All that a phone stores, by name. */
export const readDisk = page =>
  page.evaluate(async () => {
    const {storage} = window.phone.device;
    const {database, ...files} = sessionStorage;
    return {...files, ...(await storage.getMany(await storage.getAllKeys()))};
  });
