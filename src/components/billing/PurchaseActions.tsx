import type { PaidTier } from '@/billing/types';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { Column } from '@/components/ui/Layout';
import { useResendConfirmation } from '@/queries/auth';
import { useBuyTier, useRestorePurchases } from '@/queries/billing';
import { getSession, useUser } from '@/stores/session';
import { showToast } from '@/stores/toast';
import { playHaptic } from '@/utils/haptics';
import { navigateBack } from '@/utils/navigation';

import { isLowerTier, TIER_NAMES } from './labels';

/** The store applies a move to a lower tier only when the paid month ends. */
function announceTier(boughtTier?: PaidTier): void {
  const tier = getSession()?.user.tier ?? 'free';
  const isDeferred = boughtTier !== undefined && isLowerTier(boughtTier, tier);
  const message = isDeferred
    ? `You keep ${TIER_NAMES[tier]} until your paid month ends, then move to ${TIER_NAMES[boughtTier]}.`
    : `You're on ${TIER_NAMES[tier]}.`;
  playHaptic('result');
  showToast({ kind: 'success', message });
  navigateBack();
}

export function PurchaseActions({ tier }: { tier: PaidTier }) {
  const user = useUser();
  const purchase = useBuyTier();
  const restoration = useRestorePurchases();
  const resend = useResendConfirmation();

  if (!user?.emailVerified) {
    return (
      <>
        <Banner
          icon="mail-unread"
          message={`Confirm your e-mail before you upgrade. We sent a link to ${user?.email}.`}
        />
        <Button label="Resend the link" isLoading={resend.isPending} onPress={() => resend.mutate()} />
      </>
    );
  }

  const lastAttempt = purchase.submittedAt > restoration.submittedAt ? purchase : restoration;
  const isCurrentTier = tier === user.tier;
  const verb = isLowerTier(tier, user.tier) ? 'Switch to' : 'Get';
  return (
    <>
      <ErrorBanner error={lastAttempt.error} />
      <Column gap="xs">
        <Button
          label={isCurrentTier ? `You're on ${TIER_NAMES[tier]}` : `${verb} ${TIER_NAMES[tier]}`}
          isDisabled={isCurrentTier || restoration.isPending}
          isLoading={purchase.isPending}
          onPress={() => purchase.mutate(tier, { onSuccess: () => announceTier(tier) })}
        />
        <Button
          variant="link"
          label="Restore purchases"
          isDisabled={purchase.isPending}
          isLoading={restoration.isPending}
          onPress={() => restoration.mutate(undefined, { onSuccess: () => announceTier() })}
        />
      </Column>
    </>
  );
}
