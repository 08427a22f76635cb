const {execFileSync} = require('node:child_process');
const path = require('node:path');
const {ROOT} = require('./appSettings');

const CLI = path.join(ROOT, 'node_modules/react-native/cli.js');
const PLATFORMS = ['android', 'ios'];

/** Runs React Native's command line in the project's root. */
const reactNative = (args, options) =>
  execFileSync(process.execPath, [CLI, ...args], {
    cwd: ROOT,
    encoding: 'utf8',
    ...options,
  });

const bundlePath = platform =>
  path.join(ROOT, 'build', platform, 'index.bundle');

module.exports = {PLATFORMS, bundlePath, reactNative};
