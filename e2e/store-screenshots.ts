import { SCENES } from './support/scenes';
import { test } from './support/test';

// 1320 by 2868 pixels for a 6.9-inch iPhone, and 1080 by 1920 for Google Play.
const STORES = {
  'app-store': { viewport: { width: 440, height: 956 }, deviceScaleFactor: 3 },
  'google-play': { viewport: { width: 432, height: 768 }, deviceScaleFactor: 2.5 },
};

const CAPTIONS = {
  'week-12': 'Log your time in a tap',
  'decide-12': 'Decide with the history in view',
  'plan-offer': 'Move your hours to what works',
  'recap-12': 'End each week with a plan',
  'fill-in': 'Catch up on a missed day',
};

/** Runs in the page: shrinks the app into a frame under a caption. */
function frame({ caption, font, background, colour }) {
  document.body.style.background = background;
  const heading = Object.assign(document.createElement('div'), { textContent: caption });
  heading.style.cssText = `position: fixed; inset: 0 0 85%; display: grid; place-items: center; color: ${colour}; font: 26px ${font}; letter-spacing: -1px`;
  document.body.append(heading);
  document.getElementById('root').style.cssText =
    'transform: translateY(6%) scale(0.82); border-radius: 32px; overflow: hidden';
}

for (const [store, screen] of Object.entries(STORES)) {
  test.describe(`for ${store}:`, () => {
    test.use(screen);
    for (const [place, [scene, caption]] of Object.entries(CAPTIONS).entries()) {
      test(scene, async ({ page, release }) => {
        await SCENES[scene](release);
        await release.settle();
        await page.evaluate(frame, {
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
