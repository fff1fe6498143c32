import { useLocalSearchParams } from 'expo-router';

import { PractiseRoleRow } from '@/components/interviews/PractiseRoleRow';
import { MatchCard } from '@/components/matches/MatchCard';
import { RoleDescription } from '@/components/matches/RoleDescription';
import { RoleHeader } from '@/components/matches/RoleHeader';
import { RoleSponsorship } from '@/components/matches/RoleSponsorship';
import { RoleActions } from '@/components/tracker/RoleActions';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { useRole } from '@/queries/roles';
import { useMayNeedSponsor } from '@/stores/session';

export default function RoleScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const roleQuery = useRole(id);
  const mayNeedSponsor = useMayNeedSponsor();
  return (
    <Screen
      exit="back"
      onRefresh={roleQuery.refetch}
      footer={roleQuery.data && <RoleActions role={roleQuery.data} />}
      isFooterEssential
    >
      <QueryState query={roleQuery} skeleton={<Skeleton shapes={[52, 160, 180, 'row']} />}>
        {(role) => (
          <>
            <RoleHeader role={role} />
            <MatchCard role={role} />
            {mayNeedSponsor && <RoleSponsorship role={role} />}
            <PractiseRoleRow roleId={role.id} title={role.title} />
            <RoleDescription role={role} />
            {!mayNeedSponsor && <RoleSponsorship role={role} />}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
