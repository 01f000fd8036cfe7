import type {
  Entitlement,
  Offer,
  PurchaseOutcome,
  RestoreOutcome,
  StoreTrouble,
} from '@/domain/model/subscription';

/** The app's whole view of a store. No call rejects: trouble is a value. */
export interface Billing {
  getEntitlement(): Promise<Entitlement>;
  purchase(): Promise<PurchaseOutcome>;
  restore(): Promise<RestoreOutcome>;
  getOffer(): Promise<Offer | StoreTrouble>;
  /** Opens the store's own page for changing or cancelling the subscription. */
  manage(): Promise<'opened' | StoreTrouble>;
  /** Hears of changes made outside the app, such as an approved pending purchase. Returns the way to stop. */
  onChange(listener: (entitlement: Entitlement) => void): () => void;
}
