import {execFile} from 'node:child_process';
import {X509Certificate, createHash} from 'node:crypto';
import {once} from 'node:events';
import {readFile, writeFile} from 'node:fs/promises';
import {createServer} from 'node:net';
import {join} from 'node:path';
import {promisify} from 'node:util';
import {sampleStills} from '../../dev/face/stills.js';
import {launchBrowser} from './browser.js';

const NEW_CERTIFICATE =
  'req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -keyout key.pem -out cert.pem -subj /CN=localhost -addext subjectAltName=DNS:localhost';

// Chromium plays a film at 30 frames a second, from its start whenever the camera opens.
const FRAMES = {looking: 55, turned: 150};

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const {port} = probe.address();
  await once(probe.close(), 'close');
  return port;
}

/** Makes a certificate in `folder`, and gives the hash by which Chromium is told to trust it. */
async function certify(folder) {
  await promisify(execFile)('openssl', NEW_CERTIFICATE.split(' '), {
    cwd: folder,
  });
  const {publicKey} = new X509Certificate(
    await readFile(join(folder, 'cert.pem')),
  );
  return createHash('sha256')
    .update(publicKey.export({type: 'spki', format: 'der'}))
    .digest('base64');
}

/**
 * The production server of a `deployment`, over TLS and with the build in `webDir`, and a Chromium
 * that trusts it. Nothing is handed in: the camera is Chromium's own fake, which plays a film.
 */
export async function startSite(deployment, webDir) {
  const {folder} = deployment;
  const port = await freePort();
  const url = `https://localhost:${port}`;
  const filmFile = join(folder, 'camera.mjpeg');
  const trusted = await certify(folder);
  const startServer = () =>
    deployment.start({
      PORT: port,
      PUBLIC_URL: url,
      TRUST_PROXY: undefined,
      TLS_CERT_FILE: 'cert.pem',
      TLS_KEY_FILE: 'key.pem',
      WEB_APP_DIR: webDir,
    });

  /** Puts a sample face before the camera. It looks ahead, and then turns unless it is to `keepStill`. */
  async function film(sample, {keepStill} = {}) {
    const {photo, turned} = await sampleStills(sample);
    const frames = [
      ...Array(FRAMES.looking).fill(photo),
      ...Array(keepStill ? 0 : FRAMES.turned).fill(turned[0]),
    ];
    await writeFile(filmFile, Buffer.concat(frames));
  }

  let [server] = await Promise.all([startServer(), film('A2')]);
  const browser = await launchBrowser([
    `--ignore-certificate-errors-spki-list=${trusted}`,
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-video-capture=${filmFile}`,
  ]);

  return {
    url,
    browser,
    film,
    /** Runs `work` while nothing answers at the address. */
    async whileDown(work) {
      await server.stop('SIGKILL');
      try {
        await work();
      } finally {
        server = await startServer();
      }
    },
    close: () => Promise.all([browser.close(), server.stop('SIGKILL')]),
  };
}
