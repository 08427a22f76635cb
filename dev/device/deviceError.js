/** A failure as the real adapters report it. */
export const deviceError = code => Object.assign(new Error(code), {code});
