import { App } from '../support/app';
import { asOf, atStep, subscribed } from '../support/samples';

export const on =
  (story, path, then?: (app: App) => unknown, options = {}) =>
  async (app: App) => {
    await app.launch({ records: story?.().records, path, ...options });
    await then?.(app);
  };

export const PLUS = { settings: subscribed() };

export const review = (step, story?, then?, options?) =>
  on(() => atStep(step, story?.()), '/review', then, options);

/** A story on its own day, rather than on `TODAY`. */
export const onItsDay =
  (story, path = '/', then?: (app: App) => unknown) =>
  (app: App) =>
    on(null, path, then, asOf(story(), path))(app);
