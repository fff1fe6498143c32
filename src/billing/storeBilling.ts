import { fetchTiers } from '@/api/usage';
import { getSession } from '@/stores/session';

import { storeBillingModule, type StoreBillingModule } from '../../modules/store-billing';
import { PurchaseError } from './PurchaseError';
import type { Billing, PaidTier, Receipt } from './types';

async function fetchPaidTiers(): Promise<{ tier: PaidTier; productId: string }[]> {
  const tiers = await fetchTiers();
  return tiers.flatMap(({ tier, productId }) => (tier !== 'free' && productId ? [{ tier, productId }] : []));
}

function createReceipt(signedTransaction: string): Receipt {
  return { signedTransaction };
}

export function createStoreBilling(store: StoreBillingModule): Billing {
  return {
    async products() {
      const paidTiers = await fetchPaidTiers();
      const prices = await store.getPrices(paidTiers.map(({ productId }) => productId));
      return paidTiers.flatMap(({ tier, productId }) =>
        prices[productId] ? [{ tier, price: prices[productId] }] : [],
      );
    },

    async buy(tier) {
      const productId = (await fetchPaidTiers()).find((paidTier) => paidTier.tier === tier)?.productId;
      const userId = getSession()?.user.id;
      if (!productId || !userId) throw new PurchaseError('failed');
      // The user's id becomes the transaction's appAccountToken, which the server checks.
      const result = await store.purchase(productId, userId).catch((cause: unknown) => {
        throw new PurchaseError('failed', { cause });
      });
      if (result.status !== 'purchased') throw new PurchaseError(result.status);
      return createReceipt(result.signedTransaction);
    },

    async restore() {
      const signedTransactions = await store.restore().catch((cause: unknown) => {
        throw new PurchaseError('restoreFailed', { cause });
      });
      return signedTransactions.map(createReceipt);
    },

    listUnfinished: async () => (await store.listUnfinished()).map(createReceipt),
    finish: (receipt) => store.finish(receipt.signedTransaction),

    subscribeToUpdates(listener) {
      const subscription = store.addListener('onTransactionUpdate', listener);
      return () => subscription.remove();
    },
  };
}

/** Android and the web have no store module. They offer no products and show the plan bought on iPhone. */
const unavailableBilling: Billing = {
  products: async () => [],
  buy: () => Promise.reject(new PurchaseError('failed')),
  restore: async () => [],
  listUnfinished: async () => [],
  finish: async () => undefined,
  subscribeToUpdates: () => () => undefined,
};

export const storeBilling = storeBillingModule ? createStoreBilling(storeBillingModule) : unavailableBilling;
