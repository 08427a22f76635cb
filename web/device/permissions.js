const PROMPT_FIX_MS = 1000;

const CAMERA_ERRORS = {
  NotAllowedError: 'blocked',
  NotFoundError: 'unavailable',
};

// A browser asks only when the thing itself is used.
const KINDS = {
  camera: {
    name: 'camera',
    ask: () =>
      navigator.mediaDevices.getUserMedia({video: true}).then(
        stream => stream.getTracks().forEach(track => track.stop()),
        error => CAMERA_ERRORS[error.name],
      ),
  },
  location: {
    name: 'geolocation',
    ask: () =>
      new Promise(resolve =>
        navigator.geolocation.getCurrentPosition(
          () => resolve(),
          error => resolve(error.code === error.PERMISSION_DENIED && 'blocked'),
          {maximumAge: Infinity, timeout: PROMPT_FIX_MS},
        ),
      ),
  },
};

// Safari and Firefox go on saying "prompt" about what they have allowed for this visit.
const allowedThisVisit = new Set();

async function check(kind) {
  // Older Firefox has no name for the camera.
  const {state} = await navigator.permissions
    .query({name: KINDS[kind].name})
    .catch(() => ({state: 'prompt'}));
  if (state === 'denied') return 'blocked';
  return state === 'granted' || allowedThisVisit.has(kind)
    ? 'granted'
    : 'denied';
}

async function request(kind) {
  if ((await check(kind)) === 'granted') return 'granted';
  const refusal = await KINDS[kind].ask();
  if (!refusal) allowedThisVisit.add(kind);
  return refusal || 'granted';
}

/** As a phone's, but with no `openSettings`: a page can't open its browser's. */
export const permissions = {check, request};
