import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import { freshSettings } from '@/domain/model/records';
import { DocumentStore } from '@/storage/document-store';
import { MemoryDisk } from '@dev/memory-disk';

/** A Thursday. */
export const TODAY = '2027-01-07';

export async function storedForm(records, settings = {}) {
  const disk = new MemoryDisk();
  await new DocumentStore(disk, randomUUID).replace({
    records,
    settings: { ...freshSettings(randomUUID()), ...settings },
  });
  return Object.fromEntries(disk.values);
}

/** Longer than the app takes two taps for a double tap. */
export const PAUSE_MS = 450;

// Marks the page for as long as a person would still be looking at what a tap did.
const MARK_TAPS = `{
  let pause;
  addEventListener('pointerup', () => {
    document.documentElement.toggleAttribute('data-just-tapped', true);
    clearTimeout(pause);
    pause = setTimeout(() => document.documentElement.removeAttribute('data-just-tapped'), ${PAUSE_MS});
  }, true);
}`;

/** Drives the exported app as a user does: by role and label. */
export class App {
  private pausing?: Promise<void>;

  constructor(
    readonly page: Page,
    public url: string,
  ) {
    // Interception starts a moment after the first listener, which a tap could otherwise beat.
    page.on('filechooser', () => undefined);
  }

  /**
   * A person pauses between taps, and the app ignores a tap that comes too soon to have been meant. So every action on a
   * locator first moves the page's clock past that pause. `page.mouse` does not, and can double-tap.
   */
  private async pauseBetweenTaps() {
    await this.page.addInitScript(MARK_TAPS);
    await this.page.addLocatorHandler(this.page.locator('html[data-just-tapped]'), () =>
      this.page.clock.fastForward(PAUSE_MS),
    );
  }

  async seed(values) {
    await this.page.goto(`${this.url}/metadata.json`);
    await this.page.evaluate((pairs) => {
      localStorage.clear();
      for (const [key, value] of pairs) localStorage.setItem(key, value);
    }, Object.entries(values));
  }

  /** `store` is the fake store's state; `storage` adds raw keys. */
  async launch({
    records = null,
    settings = {},
    store = {},
    storage = {},
    now = `${TODAY}T15:00Z`,
    path = '/',
  } = {}) {
    const stored = records ? await storedForm(records, settings) : {};
    await this.seed({ ...stored, 'fake-store': JSON.stringify(store), ...storage });
    await this.setClock(now);
    await this.visit(path);
  }

  async visit(path) {
    await (this.pausing ??= this.pauseBetweenTaps());
    await this.page.goto(this.url + path);
    await expect(this.page.getByRole('heading', { level: 1 }).first()).toBeVisible();
    // Text rewraps as the fonts arrive, which could move a control from under a click.
    await this.page.evaluate(() => document.fonts.ready);
  }

  setClock = (now) => this.page.clock.setSystemTime(new Date(now));

  /** As when the app comes back from the background. */
  resume = () => this.page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

  /** The browser's own text size setting. Call it before launch. */
  async scaleText(scale) {
    const browser = await this.page.context().newCDPSession(this.page);
    await browser.send('Page.enable');
    await browser.send('Page.setFontSizes', { fontSizes: { standard: 16 * scale } });
  }

  /** Waits for fonts and for the longest transition. */
  async settle() {
    await this.page.evaluate(() => document.fonts.ready);
    await this.page.waitForTimeout(650);
  }

  fillStorage = () =>
    this.page.evaluate(() => {
      for (let size = 2 ** 22; size >= 1; size /= 2) {
        try {
          localStorage.filler = (localStorage.filler ?? '') + 'x'.repeat(size);
        } catch {
          // That much no longer fits; half as much may.
        }
      }
    });

  rawStorage = () => this.page.evaluate(() => ({ ...localStorage }));

  /** What the next launch would load. */
  async loaded() {
    const disk = new MemoryDisk(new Map(Object.entries(await this.rawStorage())));
    return new DocumentStore(disk, randomUUID).load();
  }

  /** The stored document, which must be whole. */
  async saved() {
    const loaded = await this.loaded();
    expect(loaded.ok).toBe(true);
    expect(loaded.value.damage).toBeUndefined();
    return loaded.value.document;
  }

  private byRole =
    (role) =>
    (name, within = this.page) =>
      within.getByRole(role, { name, exact: true });
  button = this.byRole('button');
  heading = this.byRole('heading');
  field = this.byRole('textbox');
  radio = this.byRole('radio');
  tab = this.byRole('tab');
  card = this.byRole('group');
  picture = this.byRole('img');
  text = (text) => this.page.getByText(text).filter({ visible: true });
  alert = (text) => this.page.getByRole('alert').filter({ hasText: text });

  async tap(...names) {
    for (const name of names) await this.button(name).click();
  }

  /** A slider's track has no width until it has measured itself, which takes a few frames. */
  async tapMiddleOfSlider(name) {
    const slider = this.page.getByRole('slider', { name });
    await expect(slider.getByRole('slider', { includeHidden: true })).toBeVisible();
    await this.settle();
    await slider.click();
  }

  /** Answers the question in front, and waits for it to go. */
  async reply(name) {
    const button = await this.button(name, this.page.getByRole('dialog').last()).elementHandle();
    await button.click();
    await button.waitForElementState('hidden');
  }

  /** Picks one option for each area on a review step. */
  async choose(...options) {
    for (const [place, option] of options.entries()) {
      await this.radio(
        new RegExp(`^${option}`),
        this.page.getByRole('radiogroup', { name: /^(Impact|Guess|Decision)/ }).nth(place),
      ).click();
    }
  }

  async answerToEvidence(areaCount = 3) {
    await this.tap(/^(Start|Continue) review/, 'Next', 'Next');
    await this.choose(...Array(areaCount).fill(3));
    await this.tap('Next');
    await this.choose(...Array(areaCount).fill('Partly'));
    await this.tap('Next');
  }

  toPlan = () => this.tap(/^(Plan next week|Move .* freed)$/);

  async reviewToPlan(...decisions) {
    await this.answerToEvidence(decisions.length);
    await this.tap('Next');
    await this.choose(...decisions);
    await this.toPlan();
  }

  async exportBackup(button = /^Export a backup/) {
    const [download] = await Promise.all([this.page.waitForEvent('download'), this.tap(button)]);
    await this.reply('I saved it');
    return download;
  }

  async openBackupPicker() {
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.tap(/^Restore a backup/),
    ]);
    return chooser;
  }

  pickBackup = async (file) => (await this.openBackupPicker()).setFiles(file);

  async deleteAll(button = /^Delete all data/) {
    await this.tap(button);
    await this.reply('Delete all data');
    await this.reply('Delete everything for good');
    await expect(this.button('Write your own')).toBeVisible();
  }
}
