export const SIZES = {
  small: {width: 320, height: 568, top: 20, bottom: 0},
  medium: {width: 375, height: 812, top: 47, bottom: 34},
  standard: {width: 390, height: 844, top: 47, bottom: 34},
  large: {width: 430, height: 932, top: 59, bottom: 34},
  desk: {width: 1440, height: 900, top: 0, bottom: 0},
  // On its side, which is the least room that the desk layout gets.
  tablet: {width: 1024, height: 768, top: 24, bottom: 20},
  upright: {width: 768, height: 1024, top: 24, bottom: 20},
  // No real phone: shows a scrolling screen whole.
  tall: {width: 375, height: 1500, top: 47, bottom: 34},
};

const STILL_FRAMES = 8;
const MAX_FRAMES = 75;

/** Gives the function that sets a page's screen size, safe area, theme and text size. */
export function createDisplay(page, devTools) {
  return async ({size = 'medium', theme = 'light', textScale = 1}) => {
    const {width, height, top, bottom} = SIZES[size];
    await page.setViewportSize({width, height});
    await devTools.send('Emulation.setSafeAreaInsetsOverride', {
      insets: {top, bottom},
    });
    await page.emulateMedia({colorScheme: theme});
    await page.evaluate(scale => window.setTextSize?.(scale), textScale);
  };
}

/** Waits until the fonts are in and nothing moves, or what moves is clearly endless. */
export const waitUntilStill = page =>
  page.evaluate(
    async ([stillFrames, maxFrames]) => {
      const isEnding = ({effect, playState}) =>
        playState === 'running' && effect.getTiming().iterations < Infinity;
      let still = 0;
      const observer = new MutationObserver(() => (still = 0));
      observer.observe(document, {
        subtree: true,
        childList: true,
        attributes: true,
      });
      for (let frame = 0; frame < maxFrames && still < stillFrames; frame++) {
        await new Promise(resolve => requestAnimationFrame(resolve));
        still = document.getAnimations().some(isEnding) ? 0 : still + 1;
      }
      observer.disconnect();
      await document.fonts.ready;
    },
    [STILL_FRAMES, MAX_FRAMES],
  );
