// Draws every icon and splash image from assets/mark.svg. Run it after changing the mark.
import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { browserPath } from './browser';

const CLAY = '#B8441A';
const CLAY_ON_DARK = '#F58B5C';
const CREAM = '#FFF8F2';

type Picture = {
  file: string;
  pixels: number;
  /** The mark's width as a share of the picture's. */
  markShare: number;
  ink: string;
  ground?: string;
  rounded?: boolean;
};

// Android may cut an adaptive icon or a splash image down to a circle 61% as wide.
const INSIDE_ANDROID_MASK = 0.46;

const pictures: Picture[] = [
  { file: 'icon.png', pixels: 1024, markShare: 0.72, ink: CREAM, ground: CLAY },
  { file: 'adaptive-icon.png', pixels: 1024, markShare: INSIDE_ANDROID_MASK, ink: CREAM },
  { file: 'monochrome-icon.png', pixels: 1024, markShare: INSIDE_ANDROID_MASK, ink: '#000000' },
  { file: 'splash.png', pixels: 1024, markShare: INSIDE_ANDROID_MASK, ink: CLAY },
  { file: 'splash-dark.png', pixels: 1024, markShare: INSIDE_ANDROID_MASK, ink: CLAY_ON_DARK },
  { file: 'badge.png', pixels: 144, markShare: 0.72, ink: CREAM, ground: CLAY, rounded: true },
  { file: 'favicon.png', pixels: 48, markShare: 0.84, ink: CREAM, ground: CLAY, rounded: true },
];

const mark = readFileSync('assets/mark.svg', 'utf8');

const pageFor = ({ markShare, ink, ground = 'none', rounded }: Picture) => `
  <style>
    div { position: fixed; inset: 0; display: grid; place-items: center }
    div { background: ${ground}; border-radius: ${rounded ? '22.5%' : 0} }
    svg { width: ${markShare * 100}%; color: ${ink} }
  </style>
  <div>${mark}</div>`;

async function drawPictures() {
  const browser = await chromium.launch({ executablePath: browserPath() });
  const page = await browser.newPage();
  for (const picture of pictures) {
    await page.setViewportSize({ width: picture.pixels, height: picture.pixels });
    await page.setContent(pageFor(picture));
    // The App Store refuses an icon that has an alpha channel.
    const opaque = picture.ground !== undefined && !picture.rounded;
    await page.screenshot({ path: `assets/${picture.file}`, omitBackground: !opaque });
  }
  await browser.close();
}

void drawPictures();
