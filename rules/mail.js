/** The mail that a person can turn off. Each is the name of their setting for it. */
export const MAIL_TOPICS = ['mailSchedule', 'mailAnswers', 'mailWaiting'];
