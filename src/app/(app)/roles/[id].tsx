import { useLocalSearchParams } from 'expo-router';

import { PractiseRoleRow } from '@/components/interviews/PractiseRoleRow';
import { GraduateRouteNote } from '@/components/matches/GraduateRouteNote';
import { MatchCard } from '@/components/matches/MatchCard';
import { RoleDescription } from '@/components/matches/RoleDescription';
import { RoleHeader } from '@/components/matches/RoleHeader';
import { SponsorshipEvidence } from '@/components/matches/SponsorshipEvidence';
import { VisaSalaryNote } from '@/components/matches/VisaSalaryNote';
import { SponsorCheckCard } from '@/components/sponsors/SponsorCheckCard';
import { RoleActions } from '@/components/tracker/RoleActions';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { useRole } from '@/queries/roles';

export default function RoleScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const roleQuery = useRole(id);
  return (
    <Screen
      exit="back"
      onRefresh={roleQuery.refetch}
      footer={roleQuery.data && <RoleActions role={roleQuery.data} />}
    >
      <QueryState query={roleQuery} skeleton={<Skeleton shapes={[52, 160, 180, 'row']} />}>
        {(role) => (
          <>
            <RoleHeader role={role} />
            <MatchCard role={role} />
            <SponsorCheckCard company={role.company}>
              <SponsorshipEvidence role={role} />
              <VisaSalaryNote role={role} />
              <GraduateRouteNote role={role} />
            </SponsorCheckCard>
            <PractiseRoleRow roleId={role.id} title={role.title} />
            <RoleDescription role={role} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
