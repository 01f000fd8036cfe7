import type { UsageEvent } from '@contract/event';

import { callFunction } from './backend';

export type ScreenName = UsageEvent['screen'];
export type ActionType = UsageEvent['action'];

/** Sent once. A failure is dropped. */
export const sendUsageEvent = ({ installId, screen, action }: UsageEvent): void =>
  void callFunction('event', { installId, screen, action });
