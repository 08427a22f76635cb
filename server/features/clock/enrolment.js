import {CONSENT_VERSION} from '@punchwell/rules/lockout';
import {Refusal} from '@punchwell/rules/refusal';
import {analysePhoto} from '../../faces/analysis.js';
import {saveReference} from '../../faces/references.js';

/** Makes a photo the person's reference, if they agreed to today's consent text. */
export async function enrol(ctx, user, {consentVersion, photo}) {
  if (consentVersion !== CONSENT_VERSION) {
    throw new Refusal('face_consent_outdated', {field: 'consentVersion'});
  }
  return saveReference(
    ctx,
    user,
    await analysePhoto(ctx, user, photo, {enrolling: true}),
  );
}
