import Metro from 'metro';
import config from '../../tools/web/metro.config.cjs';
import {fetchBundle} from './fetchBundle.js';

const ENTRY = 'dev/preview/entry';

/**
 * Starts Metro on a free loopback port, and gives the bundle's address. A `dev`
 * bundle keeps React's warnings and follows changes to the files. Any other is a
 * production build, left unminified so that its stack traces can be read.
 */
export async function startBundler({dev = false, onProgress} = {}) {
  const reporter = {
    update({type, transformedFileCount, totalFileCount}) {
      if (type === 'bundle_transform_progressed') {
        onProgress?.(transformedFileCount, totalFileCount);
      }
    },
  };
  const {httpServer} = await Metro.runServer(
    Metro.mergeConfig(config, {reporter, server: {port: 0}}),
    {host: '127.0.0.1', watch: dev},
  );
  const query = new URLSearchParams({platform: 'web', dev, minify: false});
  const url = `http://127.0.0.1:${httpServer.address().port}/${ENTRY}.bundle?${query}`;

  return {
    url,
    close() {
      httpServer.close();
      httpServer.closeAllConnections();
    },
  };
}

/** A production build of the app's code. */
export async function buildBundle({onProgress} = {}) {
  const bundler = await startBundler({onProgress});
  try {
    return await fetchBundle(bundler.url);
  } finally {
    bundler.close();
  }
}
