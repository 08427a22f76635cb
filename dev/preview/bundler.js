import {stripVTControlCharacters} from 'node:util';
import Metro from 'metro';
import config from './metro.config.cjs';

const BUNDLE = '/dev/preview/entry.bundle?platform=web';

/**
 * Starts Metro on a free loopback port. `build()` gives the app's present code
 * or rejects with Metro's message. Any number may run at once: they share only
 * Metro's cache.
 */
export async function startBundler({watch = false, onProgress} = {}) {
  const reporter = {
    update({type, transformedFileCount, totalFileCount}) {
      if (type === 'bundle_transform_progressed') {
        onProgress?.(transformedFileCount, totalFileCount);
      }
    },
  };
  const {httpServer} = await Metro.runServer(
    Metro.mergeConfig(config, {reporter, server: {port: 0}}),
    {host: '127.0.0.1', watch},
  );
  const url = `http://127.0.0.1:${httpServer.address().port}${BUNDLE}`;

  return {
    async build() {
      const response = await fetch(url);
      if (!response.ok) {
        const {message} = await response.json();
        throw new Error(stripVTControlCharacters(message));
      }
      return response.text();
    },
    close() {
      httpServer.close();
      httpServer.closeAllConnections();
    },
  };
}

/** The app's code, built once. */
export async function buildBundle(options) {
  const bundler = await startBundler(options);
  try {
    return await bundler.build();
  } finally {
    bundler.close();
  }
}
