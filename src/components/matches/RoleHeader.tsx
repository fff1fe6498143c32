import type { Schemas } from '@/api/types';
import { Banner } from '@/components/ui/Banner';
import { CompanyAvatar } from '@/components/ui/CompanyAvatar';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';

export function RoleHeader({ role }: { role: Schemas['RoleDetailResponse'] }) {
  return (
    <>
      <Row>
        <CompanyAvatar name={role.company} />
        <Column gap="none" isFlexible>
          <Text variant="heading" role="heading">
            {role.title}
          </Text>
          <Text variant="small" tone="muted">
            {[role.company, role.location, role.salary].filter(Boolean).join(' · ')}
          </Text>
        </Column>
      </Row>
      {!role.isOpen && <Banner message="This role has closed or been withdrawn." />}
    </>
  );
}
