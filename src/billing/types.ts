import type { Schemas } from '@/api/types';

export type PaidTier = Exclude<Schemas['Tier'], 'free'>;

/** `price` is formatted by the store, in the buyer's currency. */
export type Product = { tier: PaidTier; price: string };

export type Receipt = { signedTransaction: string };

export interface Billing {
  /** Empty where plans cannot be bought. */
  products(): Promise<Product[]>;
  /** Rejects with a PurchaseError when the store completes no purchase. */
  buy(tier: PaidTier): Promise<Receipt>;
  restore(): Promise<Receipt[]>;
  /** Receipts that the store keeps delivering until `finish` is called. */
  listUnfinished(): Promise<Receipt[]>;
  finish(receipt: Receipt): Promise<void>;
  /** Calls `listener` when a transaction arrives outside `buy`. Returns a function that unsubscribes. */
  subscribeToUpdates(listener: () => void): () => void;
}
