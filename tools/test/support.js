const {readFileSync, readdirSync} = require('node:fs');
const path = require('node:path');
const {XMLParser} = require('fast-xml-parser');
const {ROOT} = require('../appSettings');
const {reactNative} = require('../reactNative');

const inRoot = (...parts) => path.resolve(ROOT, ...parts);
const read = (...parts) => readFileSync(inRoot(...parts), 'utf8');
const namesUnder = folder =>
  readdirSync(inRoot(folder), {recursive: true}).sort();

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: (name, at, isLeaf, isAttribute) => !isAttribute,
});

/** Elements are lists, and attributes lose their prefix. Throws on malformed XML. */
const readXml = (...parts) => parser.parse(read(...parts), true);

/** What Gradle and CocoaPods are told to link. */
const autolinking = () => JSON.parse(reactNative(['config']));

const FONTS = namesUnder('src/assets/fonts').filter(name =>
  name.endsWith('.ttf'),
);

module.exports = {FONTS, autolinking, inRoot, namesUnder, read, readXml};
