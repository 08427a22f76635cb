import {createHash} from 'node:crypto';
import {
  mkdir,
  readFile,
  readdir,
  rename,
  rm,
  writeFile,
} from 'node:fs/promises';
import {dirname, join, relative} from 'node:path';
import {promisify} from 'node:util';
import zlib from 'node:zlib';
import esbuild from 'esbuild';
import Metro from 'metro';
import {buildFonts} from './fonts.mjs';
import config from './metro.config.cjs';

const ROOT = join(import.meta.dirname, '../..');
const WEB = join(ROOT, 'web');
const BASE = '/app';

const COMPRESSIBLE = /\.(js|css|html|json|svg)$/;
const COMPRESSIONS = {
  br: promisify(zlib.brotliCompress),
  gz: content => promisify(zlib.gzip)(content, {level: 9}),
};

const hashOf = content =>
  createHash('sha256').update(content).digest('hex').slice(0, 12);
const readText = (...path) => readFile(join(...path), 'utf8');
const minify = async (code, loader) =>
  (await esbuild.transform(code, {loader, minify: true, charset: 'utf8'})).code;

/** The app's `code`, and the `sources` that are in it, by their paths from the project's root. */
async function bundle(onProgress) {
  const {code, map} = await Metro.runBuild(
    Metro.mergeConfig(config, {reporter: {update() {}}}),
    {entry: 'web/main.js', platform: 'web', minify: false, onProgress},
  );
  const sources = JSON.parse(map).sources.map(path => relative(ROOT, path));
  return {code, sources};
}

async function serviceWorkerFor(files, page) {
  const list = [...files].map(([path, content]) => ({
    url: `${BASE}/${path}`,
    // A hashed name is its own revision, so the browser's cache can supply it.
    revision: path.startsWith('assets/') ? null : hashOf(content),
  }));
  const {outputFiles} = await esbuild.build({
    entryPoints: [join(WEB, 'serviceWorker.js')],
    bundle: true,
    minify: true,
    write: false,
    define: {
      'self.__WB_MANIFEST': JSON.stringify(list),
      'self.PAGE': JSON.stringify(page),
    },
  });
  return outputFiles[0].text;
}

async function writeCompressed(path, content) {
  await mkdir(dirname(path), {recursive: true});
  await writeFile(path, content);
  if (!COMPRESSIBLE.test(path)) return;
  await Promise.all(
    Object.entries(COMPRESSIONS).map(async ([ending, compress]) =>
      writeFile(`${path}.${ending}`, await compress(content)),
    ),
  );
}

/** A running server goes on serving the old build until the new one is whole. */
async function replaceFolder(folder, files) {
  const draft = `${folder}.new`;
  await rm(draft, {recursive: true, force: true});
  await Promise.all(
    [...files].map(([path, body]) => writeCompressed(join(draft, path), body)),
  );
  await rm(folder, {recursive: true, force: true});
  await rename(draft, folder);
}

/** Builds the app for browsers into `folder`, and lists the source files that went into it. */
export async function buildWeb(folder, {onProgress} = {}) {
  const files = new Map();
  function addHashed(name, ending, content) {
    const path = `assets/${name}-${hashOf(content)}.${ending}`;
    files.set(path, content);
    return `${BASE}/${path}`;
  }

  const {code, sources} = await bundle(onProgress);
  const script = await minify(code, 'js');
  const own = sources.filter(path => /^(src|web|rules)\/.*\.js$/.test(path));
  const ownCode = await Promise.all(own.map(path => readText(ROOT, path)));
  const faces = (await buildFonts(ownCode.join())).map(
    ({family, content}) =>
      `@font-face {font-family: '${family}'; src: url(${addHashed(family, 'woff2', content)})}`,
  );
  const css = [...faces, await readText(WEB, 'app.css')].join('\n');

  const blanks = {
    version: JSON.parse(await readText(ROOT, 'package.json')).version,
    build: hashOf(script).slice(0, 7),
    script: addHashed('app', 'js', script),
    styles: addHashed('app', 'css', await minify(css, 'css')),
  };
  const page = (await readText(WEB, 'index.html')).replace(
    /{{(\w+)}}/g,
    (blank, name) => blanks[name],
  );
  for (const name of await readdir(join(WEB, 'public'))) {
    files.set(name, await readFile(join(WEB, 'public', name)));
  }
  // Midway through an upgrade, index.html may be another build's, whose script the worker wouldn't
  // hold. So it stores the page by a name that only this build has.
  const ownPage = addHashed('page', 'html', page);
  files.set('serviceWorker.js', await serviceWorkerFor(files, ownPage));
  files.set('index.html', page);
  await replaceFolder(folder, files);
  return {sources};
}
