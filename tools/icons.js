// Draws every icon and launch picture of both native projects, and the browser's icons, from the logo.
const {mkdir, writeFile} = require('node:fs/promises');
const path = require('node:path');
const sharp = require('sharp');

const RES = path.join(__dirname, '../android/app/src/main/res');
const CATALOG = path.join(__dirname, '../ios/Punchwell/Images.xcassets');
const WEB = path.join(__dirname, '../web/public');

const BLUE = '#006EC2';
const LETTER = 'M26 44a24 24 0 1 1 24 24H38v6a6 6 0 0 1-12 0Z';
const TICK = 'M41 43l8 8 12-15';

// The tick is cut out, not painted, since themed and notification icons keep only the outline.
const mark = (scale, fill = '#FFF') => `
  <g transform="translate(48 48) scale(${scale}) translate(-49 -49)">
    <mask id="tick">
      <rect width="96" height="96" fill="#FFF"/>
      <path d="${TICK}" fill="none" stroke="#000" stroke-width="6"
        stroke-linecap="round" stroke-linejoin="round"/>
    </mask>
    <path d="${LETTER}" fill="${fill}" mask="url(#tick)"/>
  </g>`;

function tile({radius = 0, margin = 0, fill = BLUE}) {
  const side = 96 - 2 * margin;
  return `<rect x="${margin}" y="${margin}" width="${side}" height="${side}"
    rx="${radius}" fill="${fill}"/>${mark(side / 96)}`;
}

const LAUNCH_LOGO = {points: 96, art: tile({radius: 24})};

const DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const ANDROID = [
  {
    kind: 'mipmap',
    name: 'ic_launcher',
    points: 48,
    art: tile({radius: 20, margin: 4}),
  },
  {
    kind: 'mipmap',
    name: 'ic_launcher_round',
    points: 48,
    art: tile({radius: 44, margin: 4}),
  },
  // A launcher shows the middle 72 of these 108 points.
  {
    kind: 'mipmap',
    name: 'ic_launcher_foreground',
    points: 108,
    art: mark(0.62),
  },
  {kind: 'drawable', name: 'ic_notification', points: 24, art: mark(1.4)},
  {kind: 'drawable', name: 'launch_logo', ...LAUNCH_LOGO},
];

// The App Store refuses a main icon with an alpha channel. iOS puts its own ground under the dark one.
const IOS_ICONS = [
  {art: tile({}), opaque: true},
  {look: 'dark', art: mark(1, '#0084E8')},
  {look: 'tinted', art: tile({fill: '#000'}), opaque: true},
];

// A home screen cuts the square ones to its own shape.
const WEB_ICONS = [
  {name: '180', pixels: 180, art: tile({}), opaque: true},
  {name: '192', pixels: 192, art: LAUNCH_LOGO.art},
  {name: '512', pixels: 512, art: LAUNCH_LOGO.art},
  {name: 'maskable', pixels: 512, art: tile({}), opaque: true},
];

async function draw(file, pixels, {art, opaque}) {
  const image = sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 96 96">${art}</svg>`,
    ),
  );
  await mkdir(path.dirname(file), {recursive: true});
  await (opaque ? image.removeAlpha() : image)
    .png({compressionLevel: 9})
    .toFile(file);
}

async function drawSet(name, pictures) {
  const images = [];
  for (const {pixels, picture, ...image} of pictures) {
    await draw(path.join(CATALOG, name, image.filename), pixels, picture);
    images.push({...image, idiom: 'universal'});
  }
  const contents = {images, info: {author: 'xcode', version: 1}};
  await writeFile(
    path.join(CATALOG, name, 'Contents.json'),
    `${JSON.stringify(contents, null, 2)}\n`,
  );
}

async function main() {
  for (const [density, scale] of Object.entries(DENSITIES)) {
    for (const {kind, name, points, art} of ANDROID) {
      await draw(`${RES}/${kind}-${density}/${name}.png`, points * scale, {
        art,
      });
    }
  }
  for (const {name, pixels, ...picture} of WEB_ICONS) {
    await draw(`${WEB}/icon-${name}.png`, pixels, picture);
  }
  // Xcode makes the smaller sizes from these.
  await drawSet(
    'AppIcon.appiconset',
    IOS_ICONS.map(({look, ...picture}) => ({
      pixels: 1024,
      picture,
      appearances: look && [{appearance: 'luminosity', value: look}],
      filename: look ? `icon-${look}.png` : 'icon.png',
      platform: 'ios',
      size: '1024x1024',
    })),
  );
  await drawSet(
    'LaunchLogo.imageset',
    [1, 2, 3].map(scale => ({
      pixels: LAUNCH_LOGO.points * scale,
      picture: LAUNCH_LOGO,
      filename: `logo@${scale}x.png`,
      scale: `${scale}x`,
    })),
  );
}

main();
