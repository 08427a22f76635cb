import {text} from 'node:stream/consumers';
import {SMTPServer} from 'smtp-server';

/**
 * A real SMTP listener on loopback. It can be stopped, and started again on the same port. Each
 * mail waits for its `beforeAccepting(mail)`, if that is set.
 */
export async function startSmtp() {
  const smtp = {received: []};
  let listener;
  let port = 0;

  async function onData(stream, {envelope}, done) {
    const raw = await text(stream);
    const to = envelope.rcptTo.map(({address}) => address).join();
    const mail = {to, raw, subject: raw.match(/^Subject: (.*)/m)[1]};
    await smtp.beforeAccepting?.(mail);
    smtp.received.push(mail);
    done();
  }

  async function start() {
    listener = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      closeTimeout: 1,
      onData,
    });
    // A server that is killed resets its connections.
    listener.on('error', () => {});
    await new Promise(ready => listener.listen(port, '127.0.0.1', ready));
    port = listener.server.address().port;
  }

  await start();
  return Object.assign(smtp, {
    url: `smtp://127.0.0.1:${port}`,
    start,
    stop: () => new Promise(done => listener.close(done)),
  });
}
