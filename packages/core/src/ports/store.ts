import type { Unsubscribe } from '../async.ts';

export interface StoreProduct {
  productId: string;
  title: string;
  /** Formatted by the store, in the buyer's currency. */
  price: string;
  /** ISO 8601, such as `P1M`. */
  period: string;
}

export interface StorePurchase {
  store: 'apple' | 'google';
  productId: string;
  /** What `finish` takes. */
  transactionId: string;
  /** Apple's signed transaction, or Google's purchase token. */
  proof: string;
}

export type StoreOutcome =
  { outcome: 'purchased'; purchase: StorePurchase } | { outcome: 'cancelled' | 'pending' | 'refused' };

/** StoreKit 2 or Play Billing. */
export interface Store {
  products(productIds: string[]): Promise<StoreProduct[]>;
  purchase(productId: string): Promise<StoreOutcome>;
  /** Current and unfinished purchases. Never prompts. */
  owned(): Promise<StorePurchase[]>;
  /** Asks the store afresh, which may prompt: for Restore alone. */
  sync(): Promise<void>;
  /** Tells the store that the backend has the purchase. */
  finish(transactionId: string): Promise<void>;
  /** Purchases that arrive by themselves: renewals and approved requests. */
  onPurchase(listener: (purchase: StorePurchase) => void): Unsubscribe;
}
