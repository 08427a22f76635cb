import encodeQR from 'qr';
import sharp from 'sharp';
import {mockDisk} from './support/phoneDisk';
import {emitter, startPhone} from './support/startPhone';

jest.unmock('react-native/Libraries/Linking/Linking');

const LINK = 'https://clock.example.com/join';

/** A poster as the camera's small photo shows it: grey, askew, soft and off centre. */
async function photoOf(text) {
  const svg = encodeQR(text, 'svg', {ecc: 'quartile', border: 4});
  const code = await sharp(Buffer.from(svg), {density: 600})
    .resize(240)
    .flatten({background: '#d8d4cc'})
    .rotate(17, {background: '#8a7a66'})
    .toBuffer();
  return sharp({
    create: {width: 480, height: 640, channels: 3, background: '#8a7a66'},
  })
    .composite([
      {input: await sharp(code).blur(0.8).toBuffer(), left: 60, top: 220},
    ])
    .jpeg({quality: 60})
    .toBuffer();
}

test('a QR code is read from a photo, with no TextDecoder', async () => {
  const [poster, wall] = await Promise.all([
    photoOf(LINK),
    sharp({create: {width: 480, height: 640, channels: 3, background: '#777'}})
      .jpeg()
      .toBuffer(),
  ]);
  startPhone('android');
  const disk = mockDisk();
  jest.spyOn(global, 'TextDecoder', 'get').mockReturnValue(undefined);
  const {readQrCode} = require('../../device/readQrCode');
  expect(await readQrCode(disk.put('Caches/a.jpg', poster))).toBe(LINK);
  expect(await readQrCode(disk.put('Caches/b.jpg', wall))).toBeNull();
  jest.restoreAllMocks();
});

/** The adapter on React Native's own Linking. `open` is a link that reaches the running app. */
function startWithLink(os, initial) {
  const native = {...emitter, getInitialURL: async () => initial};
  const {DeviceEventEmitter} = startPhone(
    os,
    os === 'ios' ? {LinkingManager: native} : {IntentAndroid: native},
  );
  return {
    ...require('../../device/links'),
    open: url => DeviceEventEmitter.emit('url', {url}),
  };
}

const linkTo = name => `punchwell://join/${name}.example.com`;

test('a link that opens an app which a background refresh had started is kept for the screens', () => {
  const {links, open} = startWithLink('ios', null);
  open(linkTo('a'));
  const heard = jest.fn();
  links.subscribe(heard)();
  links.subscribe(heard)();
  expect(heard.mock.calls).toEqual([[linkTo('a')]]);
});

test.each(['ios', 'android'])(
  'on %s links are heard, beginning with the one that started the app',
  async os => {
    const {links, open} = startWithLink(os, linkTo('a'));
    const heard = [];
    const stop = links.subscribe(url => heard.push(url));
    await new Promise(setImmediate);
    open(linkTo('b'));
    stop();
    open(linkTo('c'));
    expect(heard).toEqual([linkTo('a'), linkTo('b')]);
  },
);
