/**
 * One corner of the phone's disk, holding JSON values. The disk is any object
 * of strings: `sessionStorage` in a browser, `{}` in Jest.
 */
export function openFolder(disk, name) {
  const prefix = `${name}/`;
  return {
    read: key => JSON.parse(disk[prefix + key] ?? 'null'),
    write(key, value) {
      disk[prefix + key] = JSON.stringify(value);
    },
    remove(key) {
      delete disk[prefix + key];
    },
    keys: () =>
      Object.keys(disk)
        .filter(key => key.startsWith(prefix))
        .map(key => key.slice(prefix.length)),
  };
}
