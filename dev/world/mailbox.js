import {eventually} from './eventually.js';

const CODE = /\b\d{6}\b/;

/** The one-time code in a mail's subject, or null. */
export const codeIn = ({subject}) => subject.match(CODE)?.[0] ?? null;

export const longCodeIn = ({text}) => text.match(/([A-Z]{4}-){2}[A-Z]{4}/)[0];

/** Waits for a mail to `email` whose subject matches, and gives the latest. */
export const waitForMail = (sent, email, subject = /./) =>
  eventually(() => {
    const mail = sent.findLast(
      each => each.to === email && subject.test(each.subject),
    );
    if (!mail) {
      throw new Error(`No mail matching ${subject} was sent to ${email}.`);
    }
    return mail;
  });

export const waitForCode = async (sent, email) =>
  codeIn(await waitForMail(sent, email, CODE));
