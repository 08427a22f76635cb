import {mkdir} from 'node:fs/promises';
import {join} from 'node:path';
import sharp from 'sharp';
import {seedDemo} from '../../dev/demo/index.js';
import {LOGINS} from '../../dev/demo/logins.js';
import {waitUntilStill} from './display.js';
import {createBrowserWorld} from './world.js';

const GAP = 16;
const LOOKS = [
  {},
  {theme: 'dark'},
  {size: 'small', language: 'es'},
  {textScale: 1.4},
];

const DESK_LOOKS = [{}, {size: 'tablet', theme: 'dark', language: 'es'}];

async function dress(phone, {language, ...look}) {
  await phone.show(look);
  await phone.speak(language);
}

async function saveSideBySide(pictures, path) {
  const layers = [];
  let width = -GAP;
  let height = 0;
  for (const input of pictures) {
    const size = await sharp(input).metadata();
    layers.push({input, left: width + GAP, top: 0});
    width += GAP + size.width;
    height = Math.max(height, size.height);
  }
  await sharp({create: {width, height, channels: 3, background: '#8a97a9'}})
    .composite(layers)
    .toFile(path);
  console.log(path);
}

/**
 * Runs `script({world, people, shoot})` against the demo team, saving pictures in
 * `folder`. docs/development.md has an example.
 */
export async function withDemo(folder, script) {
  const world = createBrowserWorld({seed: seedDemo});

  async function shoot({language = 'en', ...options}, steps) {
    try {
      const phone = await world.openPhone({language, ...options});
      const usual = options.size === 'desk' ? DESK_LOOKS : LOOKS;
      await steps(phone, async (name, looks = usual) => {
        const pictures = [];
        await phone.waitForAnswers();
        for (const look of looks) {
          await dress(phone, {language, ...look});
          await waitUntilStill(phone.page);
          pictures.push(await phone.page.screenshot());
        }
        await dress(phone, {language});
        await saveSideBySide(pictures, join(folder, `${name}.png`));
      });
    } catch (error) {
      const path = join(folder, 'failed.png');
      await world.pages().at(-1)?.screenshot({path});
      throw error;
    } finally {
      const errors = await world.closePages();
      errors.forEach(error => console.log(`Page error: ${error}`));
    }
  }

  try {
    await mkdir(folder, {recursive: true});
    await world.start();
    const people = {};
    for (const {key, email} of LOGINS) {
      people[key] = await world.signIn(email);
    }
    await script({world, people, shoot});
  } finally {
    await world.stop();
  }
}
