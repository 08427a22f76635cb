import {X509Certificate, createHash} from 'node:crypto';
import {once} from 'node:events';
import {readFile, writeFile} from 'node:fs/promises';
import {createServer} from 'node:net';
import {join} from 'node:path';
import {sampleStills} from '../../dev/face/stills.js';
import {launchBrowser, launchProfile} from './browser.js';

// Chromium plays a film at 30 frames a second, from its start whenever the camera opens.
const FRAMES = {looking: 55, turned: 150};

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const {port} = probe.address();
  await once(probe.close(), 'close');
  return port;
}

/** The hash by which Chromium is told to trust a certificate. */
async function hashOf(file) {
  const {publicKey} = new X509Certificate(await readFile(file));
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
  const tls = await deployment.makeCertificate();
  const trusted = await hashOf(tls.TLS_CERT_FILE);
  const startServer = () =>
    deployment.start({
      PORT: port,
      PUBLIC_URL: url,
      ...tls,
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
  const flags = [
    `--ignore-certificate-errors-spki-list=${trusted}`,
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-video-capture=${filmFile}`,
  ];
  const browser = await launchBrowser(flags);

  return {
    url,
    browser,
    film,
    openProfile: (name, options) =>
      launchProfile(join(folder, name), flags, options),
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
