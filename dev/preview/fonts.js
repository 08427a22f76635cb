import {createReadStream, readdirSync} from 'node:fs';
import {basename} from 'node:path';

const FOLDERS = [
  '../../src/assets/fonts/',
  '../../node_modules/@react-native-vector-icons/material-design-icons/fonts/',
].map(path => new URL(path, import.meta.url));

/** Serves each font that a phone build links, under its file's name. */
export default async function fontRoutes(app) {
  const faces = [];
  for (const folder of FOLDERS) {
    for (const file of readdirSync(folder).filter(f => f.endsWith('.ttf'))) {
      const family = basename(file, '.ttf');
      faces.push(`@font-face {font-family: '${family}'; src: url(${file})}`);
      app.get(`/${file}`, (request, reply) =>
        reply.type('font/ttf').send(createReadStream(new URL(file, folder))),
      );
    }
  }
  app.get('/all.css', (request, reply) =>
    reply.type('text/css').send(faces.join('\n')),
  );
}
