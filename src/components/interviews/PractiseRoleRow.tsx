import { router } from 'expo-router';

import { IconDisc } from '@/components/ui/IconDisc';
import { ListRow } from '@/components/ui/ListRow';

type PractiseRoleRowProps = { title: string } & ({ roleId: string } | { applicationId: string });

export function PractiseRoleRow(params: PractiseRoleRowProps) {
  return (
    <ListRow
      title="Practise for this role"
      subtitle={'roleId' in params ? 'Questions from this advert' : 'Questions for this job'}
      leading={<IconDisc icon="mic" tone="pink" />}
      onPress={() => router.navigate({ pathname: '/interviews/new', params })}
    />
  );
}
