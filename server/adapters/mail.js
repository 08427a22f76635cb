import nodemailer from 'nodemailer';

// Short enough that the app hears of a failure before its own ten seconds are up.
const CONNECT_MS = 4000;

/** Sends `{to, subject, text, html, attachments}` by SMTP. */
export function createMailer({SMTP_URL, MAIL_FROM}) {
  const transport = nodemailer.createTransport(
    {
      url: SMTP_URL,
      pool: true,
      maxRequeues: 1,
      dnsTimeout: CONNECT_MS,
      connectionTimeout: CONNECT_MS,
      greetingTimeout: CONNECT_MS,
      socketTimeout: 30_000,
      disableFileAccess: true,
      disableUrlAccess: true,
    },
    {from: MAIL_FROM, headers: {'Auto-Submitted': 'auto-generated'}},
  );
  return {
    send: async mail => void (await transport.sendMail({...mail})),
    close: () => transport.close(),
  };
}
