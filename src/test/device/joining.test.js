import encodeQR from 'qr';
import sharp from 'sharp';
import {mockDisk} from './support/phoneDisk';
import {startPhone} from './support/startPhone';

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

test('a link that opens an app which a background refresh had started is kept for the screens', () => {
  const {Linking} = startPhone('ios');
  Linking.getInitialURL.mockResolvedValue(null);
  Linking.addEventListener.mockReturnValue({remove() {}});
  const {links} = require('../../device/links');
  Linking.addEventListener.mock.lastCall[1]({url: LINK});
  const heard = jest.fn();
  links.subscribe(heard)();
  links.subscribe(heard)();
  expect(heard.mock.calls).toEqual([[LINK]]);
});

test('links are heard, beginning with the one that started the app', async () => {
  const {Linking} = startPhone('android');
  const remove = jest.fn();
  Linking.getInitialURL.mockResolvedValue('punchwell://join/a.example.com');
  Linking.addEventListener.mockReturnValue({remove});
  const heard = [];
  const stop = require('../../device/links').links.subscribe(url =>
    heard.push(url),
  );
  await Linking.getInitialURL();
  Linking.addEventListener.mock.lastCall[1]({
    url: 'punchwell://join/b.example.com',
  });
  stop();
  expect(heard).toEqual(
    ['a', 'b'].map(name => `punchwell://join/${name}.example.com`),
  );
  expect(remove).toHaveBeenCalled();
});
