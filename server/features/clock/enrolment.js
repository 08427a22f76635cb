import {CONSENT_VERSIONS} from '@punchwell/rules/faceCheck';
import {Refusal} from '@punchwell/rules/refusal';
import {analysePhoto} from '../../faces/analysis.js';
import {renewConsent, saveReference} from '../../faces/references.js';

function checkConsent(consentVersion) {
  if (!CONSENT_VERSIONS.includes(consentVersion)) {
    throw new Refusal('face_consent_outdated', {field: 'consentVersion'});
  }
}

/** Makes a photo the reference of a person who has agreed to a consent text. */
export async function enrol(ctx, user, {consentVersion, photo}) {
  checkConsent(consentVersion);
  const found = await analysePhoto(ctx, user, photo, {enrolling: true});
  return saveReference(ctx, user, found, consentVersion);
}

export async function agreeAgain(ctx, user, {consentVersion}) {
  checkConsent(consentVersion);
  return renewConsent(ctx, user, consentVersion);
}
