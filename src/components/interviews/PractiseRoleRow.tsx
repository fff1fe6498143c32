import { router } from 'expo-router';

import { IconDisc } from '@/components/ui/IconDisc';
import { ListRow } from '@/components/ui/ListRow';

type PractiseRoleRowProps = { title: string } & ({ roleId: string } | { applicationId: string });

export function PractiseRoleRow(params: PractiseRoleRowProps) {
  return (
    <ListRow
      title="Practise for this role"
      subtitle="A mock interview tailored to it"
      leading={<IconDisc icon="mic" />}
      onPress={() => router.push({ pathname: '/interviews/new', params })}
    />
  );
}
