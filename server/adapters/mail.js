import nodemailer from 'nodemailer';
import pTimeout from 'p-timeout';

// Both are short enough that the app hears of a failure before its own ten seconds are up.
const CONNECT_MS = 4000;
const SEND_MS = 8000;

const createPool = ({SMTP_URL, MAIL_FROM}) =>
  nodemailer.createTransport(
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

/**
 * Sends `{to, subject, text, html, attachments}` by SMTP. Someone is waiting for it, so `send`
 * rejects after a few seconds, though the mail may still go. `bulk` mail may take its time, and
 * has connections of its own.
 */
export function createMailer(settings) {
  const [urgent, patient] = [createPool(settings), createPool(settings)];
  return {
    async send(mail, {bulk = false} = {}) {
      if (bulk) await patient.sendMail({...mail});
      else await pTimeout(urgent.sendMail({...mail}), {milliseconds: SEND_MS});
    },
    close: () => [urgent, patient].forEach(pool => pool.close()),
  };
}
