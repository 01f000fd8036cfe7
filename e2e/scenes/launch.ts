import { App } from '../support/app';
import { atStep, subscribed } from '../support/samples';

export const on =
  (story, path, then?: (app: App) => unknown, options = {}) =>
  async (app: App) => {
    await app.launch({ records: story?.().records, path, ...options });
    await then?.(app);
  };

export const PLUS = { settings: subscribed() };

export const review = (step, story?, then?, options?) =>
  on(() => atStep(step, story?.()), '/review', then, options);
