import which from 'which';

const BROWSER_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

/** The system's Chromium, if there is one. Without it, Playwright uses its own. */
export const browserPath = (): string | undefined =>
  process.env.CHROMIUM_PATH ??
  BROWSER_COMMANDS.flatMap((command) => which.sync(command, { nothrow: true }) ?? [])[0];
