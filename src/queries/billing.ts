import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { isTransientError } from '@/api/ApiError';
import { verifyReceipt } from '@/api/billing';
import { UserFacingError } from '@/api/errorMessages';
import type { PaidTier, Receipt } from '@/billing/types';
import { useServices } from '@/hooks/useServices';
import { getSession, setUser } from '@/stores/session';

import { useInvalidateActivity } from './activity';

/** Returns a function that has the server verify a receipt, and only then tells the store it is delivered. */
function useRedeemReceipt(): (receipt: Receipt) => Promise<void> {
  const { billing } = useServices();
  const invalidateActivity = useInvalidateActivity();
  return async (receipt) => {
    setUser(await verifyReceipt(receipt));
    invalidateActivity();
    await billing.finish(receipt);
  };
}

export function useProducts() {
  const { billing } = useServices();
  return useQuery({ queryKey: ['products'], queryFn: () => billing.products() });
}

export function useBuyTier() {
  const { billing } = useServices();
  const redeemReceipt = useRedeemReceipt();
  return useMutation({
    mutationFn: async (tier: PaidTier) => {
      const receipt = await billing.buy(tier);
      await redeemReceipt(receipt).catch((error: unknown) => {
        if (!isTransientError(error)) throw error;
        throw new UserFacingError(
          "We couldn't confirm your purchase yet. We'll finish it when you next open Gradlane.",
        );
      });
    },
    meta: { hasInlineError: true },
  });
}

export function useRestorePurchases() {
  const { billing } = useServices();
  const redeemReceipt = useRedeemReceipt();
  return useMutation({
    mutationFn: async () => {
      const results = await Promise.allSettled((await billing.restore()).map(redeemReceipt));
      if (results.some(({ status }) => status === 'fulfilled') && getSession()?.user.tier !== 'free') return;
      const failure = results.find((result) => result.status === 'rejected');
      throw failure?.reason ?? new UserFacingError('We found no active subscription to restore.');
    },
    meta: { hasInlineError: true },
  });
}

/**
 * Completes interrupted purchases, approved Ask to Buy requests and renewals: at start-up, on each return
 * to the app, and when the store reports one.
 */
export function useUnfinishedPurchases(): void {
  const { billing } = useServices();
  const redeemReceipt = useRedeemReceipt();
  const { refetch } = useQuery({
    queryKey: ['unfinished-purchases'],
    queryFn: async () => {
      await Promise.allSettled((await billing.listUnfinished()).map(redeemReceipt));
      return null;
    },
    staleTime: 0,
  });
  useEffect(() => billing.subscribeToUpdates(() => void refetch()), [billing, refetch]);
}
