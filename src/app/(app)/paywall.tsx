import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import type { Schemas } from '@/api/types';
import { formatPaywallMessage } from '@/components/billing/labels';
import { PurchaseActions } from '@/components/billing/PurchaseActions';
import { TierCard } from '@/components/billing/TierCard';
import { LegalLinks } from '@/components/legal/LegalLinks';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { IconDisc } from '@/components/ui/IconDisc';
import { Column } from '@/components/ui/Layout';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { useServices } from '@/hooks/useServices';
import { useProducts } from '@/queries/billing';
import { useTiers, useUsage } from '@/queries/usage';
import { useUser } from '@/stores/session';

const SUGGESTED_TIERS = { free: 'pro', pro: 'premium', premium: 'elite', elite: 'elite' } as const;

export default function PaywallScreen() {
  const { counter } = useLocalSearchParams<{ counter?: string }>();
  const { PaywallControls } = useServices();
  const isNarrow = useIsNarrowScreen();
  const currentTier = useUser()?.tier ?? 'free';
  const { data: usage } = useUsage();
  const tiersQuery = useTiers();
  const productsQuery = useProducts();
  const [selectedTier, setSelectedTier] = useState<Schemas['Tier']>(SUGGESTED_TIERS[currentTier]);
  const findProduct = (tier: Schemas['Tier']) => productsQuery.data?.find((product) => product.tier === tier);
  const selectedProduct = findProduct(selectedTier);

  return (
    <Screen
      exit="close"
      footer={tiersQuery.data && selectedProduct && <PurchaseActions tier={selectedProduct.tier} />}
    >
      <Column align="center" gap="sm" style={{ marginBottom: spacing.md }}>
        {!isNarrow && <IconDisc icon="rocket" size={56} />}
        <Text variant={isNarrow ? 'heading' : 'title'} role="heading" isCentered>
          Keep your progress going
        </Text>
        {usage && (
          <Text tone="muted" isCentered>
            {formatPaywallMessage(usage, counter)}
          </Text>
        )}
      </Column>
      <QueryState isSection query={tiersQuery} skeleton={<Skeleton shapes={[100, 100, 80]} />}>
        {(tiers) => (
          <Column role={selectedProduct && 'radiogroup'} aria-label={selectedProduct && 'Plans'}>
            {tiers
              .filter(({ tier }) => tier !== 'free')
              .map((tier) => (
                <TierCard
                  key={tier.tier}
                  tier={tier}
                  price={findProduct(tier.tier)?.price}
                  isCurrent={tier.tier === currentTier}
                  isSelected={tier.tier === selectedProduct?.tier}
                  onSelect={() => setSelectedTier(tier.tier)}
                />
              ))}
          </Column>
        )}
      </QueryState>
      {productsQuery.data?.length === 0 && (
        <Banner
          tone="blue"
          icon="phone-portrait"
          message="Plans are bought in the Gradlane iPhone app, and then apply everywhere you sign in."
        />
      )}
      {productsQuery.isError && (
        <>
          <Banner tone="red" message="We couldn't get prices from the store." />
          <Button variant="secondary" label="Retry prices" onPress={productsQuery.refetch} />
        </>
      )}
      <Column gap="none">
        <Text variant="caption" tone="muted" isCentered>
          Renews monthly until you cancel in your App Store account. Cancel any time.
        </Text>
        <LegalLinks />
      </Column>
      {PaywallControls && <PaywallControls />}
    </Screen>
  );
}
