/** Keeps every mail in `sent`, oldest first. While `isDown`, sending fails. */
export function createCapturedMailer(onMail) {
  const mailer = {
    sent: [],
    isDown: false,
    async send(mail) {
      if (mailer.isDown) {
        throw Object.assign(new Error('Mail is down'), {code: 'ESOCKET'});
      }
      mailer.sent.push(mail);
      onMail?.(mail);
    },
  };
  return mailer;
}

/** Also prints each subject, which holds the code if the mail has one. */
export const createConsoleMailer = () =>
  createCapturedMailer(({to, subject}) =>
    console.log(`Mail to ${to}: ${subject}`),
  );
