/** Only the phone's settings can lift it. */
export const SETTINGS = 'settings';
/** Another photo may do, with no new site check. */
export const RETAKE = 'retake';
export const ENROL = 'enrol';

const look = (icon, tone, remedy) => ({icon, tone, remedy});

// Yellow where trying again is likely to work, coral where something was refused.
const LOOKS = {
  no_site: look('map-marker-question-outline', 'coral'),
  browser_not_allowed: look('web-off', 'coral'),
  outside_site: look('map-marker-distance', 'coral'),
  site_not_yours: look('map-marker-question-outline', 'coral'),
  weak_fix: look('crosshairs-question', 'yellow'),
  location_denied: look('map-marker-off-outline', 'coral', SETTINGS),
  location_restricted: look('map-marker-off-outline', 'coral'),
  location_approximate: look('map-marker-radius-outline', 'coral', SETTINGS),
  location_off: look('crosshairs-off', 'coral'),
  location_timeout: look('crosshairs-question', 'yellow'),
  camera_denied: look('camera-off-outline', 'coral', SETTINGS),
  camera_restricted: look('camera-off-outline', 'coral'),
  camera_failed: look('camera-off-outline', 'yellow', RETAKE),
  photo_no_face: look('face-recognition', 'yellow', RETAKE),
  photo_several_faces: look('account-multiple-outline', 'yellow', RETAKE),
  photo_too_dark: look('lightbulb-on-outline', 'yellow', RETAKE),
  photo_blurred: look('blur', 'yellow', RETAKE),
  photo_unreadable: look('camera-retake-outline', 'yellow', RETAKE),
  photo_too_large: look('camera-retake-outline', 'yellow', RETAKE),
  no_turn: look('rotate-3d-variant', 'yellow', RETAKE),
  face_no_match: look('account-question-outline', 'coral', RETAKE),
  face_locked: look('lock-clock', 'coral'),
  face_not_enrolled: look('face-recognition', 'blue', ENROL),
  face_busy: look('timer-sand', 'yellow'),
  timeout: look('timer-sand', 'coral'),
  server_error: look('cloud-alert-outline', 'coral'),
  interrupted: look('pause', 'yellow'),
};

const OTHER = {...look('exclamation-thick', 'coral'), name: 'other'};

/** How a refusal is shown. `name` is the last part of its title's key. */
export const lookOf = ({code}) =>
  LOOKS[code] ? {...LOOKS[code], name: code} : OTHER;
