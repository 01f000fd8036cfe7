import type {
  Entitlement,
  Offer,
  PurchaseOutcome,
  RestoreOutcome,
  StoreFailure,
} from '@/domain/model/subscription';

/** The app's whole view of a store. No call rejects: a failure is a value. */
export interface Billing {
  getEntitlement(): Promise<Entitlement>;
  purchase(): Promise<PurchaseOutcome>;
  restore(): Promise<RestoreOutcome>;
  getOffer(): Promise<Offer | StoreFailure>;
  /** Opens the store's own page for changing or cancelling the subscription. */
  manage(): Promise<'opened' | StoreFailure>;
  /** Reports changes made outside the app, such as an approved pending purchase. Returns a function that unsubscribes. */
  onChange(listener: (entitlement: Entitlement) => void): () => void;
}
