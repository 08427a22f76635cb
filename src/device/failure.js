/** The error that adapters reject with. The app reads only its `code`. */
export function failure(code, cause) {
  return Object.assign(new Error(code), {code, cause});
}
