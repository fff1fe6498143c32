import type { PaidTier, Receipt } from '@/billing/types';

const SUBSCRIPTION_PERIOD_MS = 30 * 24 * 60 * 60 * 1000;

/** An unsigned transaction, in the form that server/dev/fake_store.py accepts. */
export function buildFakeReceipt(tier: PaidTier, userId: string): Receipt {
  const now = Date.now();
  const transaction = {
    transactionId: `${userId}:${now}`,
    originalTransactionId: userId,
    productId: `app.gradlane.${tier}.monthly`,
    appAccountToken: userId,
    signedDate: now,
    expiresDate: now + SUBSCRIPTION_PERIOD_MS,
  };
  return { signedTransaction: JSON.stringify(transaction) };
}
