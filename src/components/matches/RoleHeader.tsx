import type { Schemas } from '@/api/types';
import { Banner } from '@/components/ui/Banner';
import { CompanyHeading } from '@/components/ui/CompanyHeading';

export function RoleHeader({ role }: { role: Schemas['RoleDetailResponse'] }) {
  return (
    <>
      <CompanyHeading
        company={role.company}
        title={role.title}
        subtitle={[role.company, role.location, role.salary].filter(Boolean).join(' · ')}
      />
      {!role.isOpen && <Banner message="This role has closed or been withdrawn." />}
    </>
  );
}
