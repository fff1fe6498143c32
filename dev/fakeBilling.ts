import { create } from 'zustand';

import { PurchaseError } from '@/billing/PurchaseError';
import type { Billing, Receipt } from '@/billing/types';
import { getSession } from '@/stores/session';

import { buildFakeReceipt } from './fakeReceipt';

type PurchaseOutcome = 'success' | 'cancelled' | 'failed';

export const useFakeStore = create<{ outcome: PurchaseOutcome }>(() => ({ outcome: 'success' }));

const purchasedReceipts: Receipt[] = [];
const unfinishedReceipts = new Set<Receipt>();

/** A store that charges nothing. Only the server's dev entry accepts its receipts. */
export const fakeBilling: Billing = {
  products: async () => [
    { tier: 'pro', price: '£7.99' },
    { tier: 'premium', price: '£14.99' },
    { tier: 'elite', price: '£24.99' },
  ],

  async buy(tier) {
    const { outcome } = useFakeStore.getState();
    if (outcome !== 'success') throw new PurchaseError(outcome);
    const receipt = buildFakeReceipt(tier, getSession()?.user.id ?? '');
    purchasedReceipts.push(receipt);
    unfinishedReceipts.add(receipt);
    return receipt;
  },

  restore: async () => purchasedReceipts,
  listUnfinished: async () => [...unfinishedReceipts],
  finish: async (receipt) => void unfinishedReceipts.delete(receipt),
  subscribeToUpdates: () => () => undefined,
};
