import { sampleHistory } from '@dev/sample-history';

import { TODAY } from './app';

/** Enough for two sections of history. */
export const twentyWeeks = () => ({ records: sampleHistory({ today: TODAY, closedWeeks: 20 }) });

/** Overwrites one section of the newest save, and starts the app again. */
export async function damageSection(app, place) {
  const [key] = JSON.parse((await app.rawStorage())['weekvane/pointer']).current.at(place);
  await app.page.evaluate((name) => localStorage.setItem(name, 'damaged'), key);
  await app.visit('/');
  return key;
}
