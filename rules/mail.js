/** The mail that a person can turn off. Each is the name of their setting for it. */
export const MAIL_TOPICS = ['mailSchedule', 'mailAnswers', 'mailWaiting'];

/** Someone who was imported knows nothing of their account until they are invited, so gets no such mail. */
export const isUninvited = ({neverSignedIn, invitedAt}) =>
  neverSignedIn && !invitedAt;
