import type { StoreTrouble } from '@/domain/model/subscription';

export const meaningByCode = {
  STOREKIT_USER_CANCELLED: 'cancelled',
  STOREKIT_NETWORK_ERROR: 'offline',
  STOREKIT_NOT_AVAILABLE_IN_STOREFRONT: 'unavailable',
  STOREKIT_PRODUCT_UNAVAILABLE: 'unavailable',
  STOREKIT_PURCHASE_NOT_ALLOWED: 'unavailable',
  STOREKIT_ERROR: 'failed',
  PLAY_USER_CANCELED: 'cancelled',
  PLAY_NETWORK_ERROR: 'offline',
  PLAY_SERVICE_UNAVAILABLE: 'offline',
  PLAY_BILLING_UNAVAILABLE: 'unavailable',
  PLAY_FEATURE_NOT_SUPPORTED: 'unavailable',
  PLAY_ITEM_UNAVAILABLE: 'unavailable',
  PLAY_ITEM_ALREADY_OWNED: 'failed',
  PLAY_ERROR: 'failed',
} as const satisfies Record<string, 'cancelled' | StoreTrouble>;

export type StoreErrorCode = keyof typeof meaningByCode;

const isKnown = (code: unknown): code is StoreErrorCode =>
  typeof code === 'string' && Object.hasOwn(meaningByCode, code);

export const codeOf = (error: unknown): StoreErrorCode | null =>
  typeof error === 'object' && error !== null && 'code' in error && isKnown(error.code) ? error.code : null;

export function meaningOf(error: unknown): 'cancelled' | StoreTrouble {
  const code = codeOf(error);
  return code ? meaningByCode[code] : 'failed';
}

/** For calls that give the user nothing to cancel. */
export function troubleOf(error: unknown): StoreTrouble {
  const meaning = meaningOf(error);
  return meaning === 'cancelled' ? 'failed' : meaning;
}
