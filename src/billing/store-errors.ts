import type { StoreFailure } from '@/domain/model/subscription';

export const outcomeByCode = {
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
} as const satisfies Record<string, 'cancelled' | StoreFailure>;

export type StoreErrorCode = keyof typeof outcomeByCode;

const isKnown = (code: unknown): code is StoreErrorCode =>
  typeof code === 'string' && Object.hasOwn(outcomeByCode, code);

export const codeOf = (error: unknown): StoreErrorCode | null =>
  typeof error === 'object' && error !== null && 'code' in error && isKnown(error.code) ? error.code : null;

export function outcomeOfError(error: unknown): 'cancelled' | StoreFailure {
  const code = codeOf(error);
  return code ? outcomeByCode[code] : 'failed';
}

/** For calls that give the user nothing to cancel. */
export function failureOf(error: unknown): StoreFailure {
  const outcome = outcomeOfError(error);
  return outcome === 'cancelled' ? 'failed' : outcome;
}
