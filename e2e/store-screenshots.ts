import { PALETTES } from '@/components/theme/palettes';
import { FONTS } from '@/components/theme/shape';

import { SCENES } from './support/scenes';
import { test } from './support/test';

// 1320 by 2868 pixels for a 6.9-inch iPhone, and 1080 by 1920 for Google Play.
const STORES = {
  'app-store': { viewport: { width: 440, height: 956 }, deviceScaleFactor: 3 },
  'google-play': { viewport: { width: 432, height: 768 }, deviceScaleFactor: 2.5 },
};

// Both stores show the same phone, so that Google Play's shorter picture cuts nothing off.
const PHONE = { width: 390, height: 844 };

const CAPTIONS = {
  'week-12': 'Log your time in a tap',
  'decide-12': 'Decide with the history in view',
  'plan-offer': 'Move your hours to what works',
  'recap-12': 'End each week with a plan',
  'fill-in': 'Catch up on a missed day',
};

/** Runs in the page, which has the app's fonts: covers it with a picture under a caption. */
async function frame({ picture, caption, font, background, colour }) {
  const heading = Object.assign(document.createElement('div'), { textContent: caption });
  heading.style.cssText = `max-width: 280px; text-align: center; text-wrap: balance; color: ${colour}; font: 32px/36px ${font}; letter-spacing: -1px`;
  const image = Object.assign(new Image(), { src: `data:image/png;base64,${picture}` });
  image.style.cssText = 'height: 80vh; border-radius: 3vh';
  const cover = document.createElement('div');
  cover.style.cssText = `position: fixed; inset: 0; display: grid; grid-template-rows: 16vh 80vh; place-items: center; background: ${background}`;
  cover.append(heading, image);
  document.body.append(cover);
  await image.decode();
}

for (const [store, { viewport, deviceScaleFactor }] of Object.entries(STORES)) {
  test.describe(`for ${store}:`, () => {
    test.use({ viewport: PHONE, deviceScaleFactor });
    for (const [place, [scene, caption]] of Object.entries(CAPTIONS).entries()) {
      test(scene, async ({ page, release }) => {
        await SCENES[scene](release);
        await release.settle();
        const picture = (await page.screenshot()).toString('base64');
        await page.setViewportSize(viewport);
        await page.evaluate(frame, {
          picture,
          caption,
          font: FONTS.display,
          background: PALETTES.light.clay,
          colour: PALETTES.light['on-clay'],
        });
        // Neither store takes a picture with an alpha channel.
        await page.screenshot({ path: `gallery/${store}/${place + 1}.jpg`, quality: 95 });
      });
    }
  });
}
