import {allowsLearning, isAnotherDay} from '@punchwell/rules/faceCheck';

/** Whether a reference would learn from a clean selfie that was taken `at`. */
export const isReadyToLearn = (org, face, at) =>
  allowsLearning(face.consentVersion) &&
  face.consentAt <= at &&
  isAnotherDay(org, face.learnedAt.at(-1) ?? face.enrolledAt, at);

/** What learning from a selfie's template changes in a reference's row, if anything. */
export function learnFrom({cipher, faceMatcher}, face, template, at) {
  const learned = faceMatcher.learn(cipher.decrypt(face.template), template);
  return (
    learned && {
      template: cipher.encrypt(learned),
      learnedAt: [...face.learnedAt, at],
    }
  );
}
