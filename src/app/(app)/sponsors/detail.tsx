import { router, useLocalSearchParams } from 'expo-router';

import { CompanyDetails } from '@/components/sponsors/CompanyDetails';
import { LicenceDetails } from '@/components/sponsors/LicenceDetails';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useSponsor } from '@/queries/sponsors';

export default function SponsorScreen() {
  const { name = '', town = '' } = useLocalSearchParams<{ name?: string; town?: string }>();
  const sponsorQuery = useSponsor(name, town);
  const isOnline = useIsOnline();
  return (
    <Screen exit="back" onRefresh={sponsorQuery.refetch}>
      <QueryState
        query={sponsorQuery}
        skeleton={<Skeleton shapes={[52, 170, 'row', 120]} />}
        empty={
          <EmptyState
            icon="shield-outline"
            title="Not on the register"
            message="This organisation may have changed its name or address, or no longer hold a licence."
          >
            <Button
              label="Search the register"
              onPress={() => router.replace({ pathname: '/sponsors', params: { q: name } })}
            />
          </EmptyState>
        }
      >
        {(sponsor) => (
          <>
            <LicenceDetails sponsor={sponsor} />
            <OfflineBanner detail="Open roles will load when you reconnect." />
            {'roles' in sponsor ? (
              <CompanyDetails sponsor={sponsor} />
            ) : (
              isOnline && (
                <>
                  <Banner message="We couldn't load this employer's open roles." />
                  <Button
                    variant="link"
                    icon="refresh"
                    label="Retry"
                    isLoading={sponsorQuery.isFetching}
                    onPress={sponsorQuery.refetch}
                  />
                </>
              )
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
