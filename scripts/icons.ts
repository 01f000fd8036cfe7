// Draws every icon, splash image and store graphic from assets/mark.svg. Run it after changing the mark.
import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { browserPath } from './browser';

const CLAY = '#B8441A';
const CLAY_ON_DARK = '#F58B5C';
const CREAM = '#FFF8F2';

type Picture = {
  file: string;
  height: number;
  /** Left out, the picture is square. */
  width?: number;
  /** The mark's height as a share of the picture's. */
  markShare: number;
  ink: string;
  ground?: string;
  rounded?: boolean;
};

// Android may cut an adaptive icon or a splash image down to a circle 61% as wide.
const INSIDE_ANDROID_MASK = 0.46;

const pictures: Picture[] = [
  { file: 'assets/icon.png', height: 1024, markShare: 0.72, ink: CREAM, ground: CLAY },
  { file: 'assets/adaptive-icon.png', height: 1024, markShare: INSIDE_ANDROID_MASK, ink: CREAM },
  { file: 'assets/monochrome-icon.png', height: 1024, markShare: INSIDE_ANDROID_MASK, ink: '#000000' },
  { file: 'assets/notification-icon.png', height: 96, markShare: 0.92, ink: '#FFFFFF' },
  { file: 'assets/splash.png', height: 1024, markShare: INSIDE_ANDROID_MASK, ink: CLAY },
  { file: 'assets/splash-dark.png', height: 1024, markShare: INSIDE_ANDROID_MASK, ink: CLAY_ON_DARK },
  { file: 'assets/badge.png', height: 144, markShare: 0.72, ink: CREAM, ground: CLAY, rounded: true },
  { file: 'assets/favicon.png', height: 48, markShare: 0.84, ink: CREAM, ground: CLAY, rounded: true },
  { file: 'store/play-icon.png', height: 512, markShare: 0.72, ink: CREAM, ground: CLAY },
  { file: 'store/play-feature.png', height: 500, width: 1024, markShare: 0.64, ink: CREAM, ground: CLAY },
];

const mark = readFileSync('assets/mark.svg', 'utf8');

const pageFor = ({ markShare, ink, ground = 'none', rounded }: Picture) => `
  <style>
    div { position: fixed; inset: 0; display: grid; place-items: center }
    div { background: ${ground}; border-radius: ${rounded ? '22.5%' : 0} }
    svg { height: ${markShare * 100}vh; color: ${ink} }
  </style>
  <div>${mark}</div>`;

async function drawPictures() {
  const browser = await chromium.launch({ executablePath: browserPath() });
  const page = await browser.newPage();
  for (const picture of pictures) {
    await page.setViewportSize({ width: picture.width ?? picture.height, height: picture.height });
    await page.setContent(pageFor(picture));
    // The App Store refuses an icon that has an alpha channel.
    const opaque = picture.ground !== undefined && !picture.rounded;
    await page.screenshot({ path: picture.file, omitBackground: !opaque });
  }
  await browser.close();
}

void drawPictures();
