function faceError(code, message, options) {
  return Object.assign(new Error(message, options), {code});
}

export function busyError() {
  return faceError('FACE_BUSY', 'The face check queue is full');
}

export function failedError(cause) {
  return faceError('FACE_FAILED', 'The face check did not finish', {cause});
}
