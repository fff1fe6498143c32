import type { Schemas } from '@/api/types';
import { SponsorCheckCard } from '@/components/sponsors/SponsorCheckCard';

import { GraduateRouteNote } from './GraduateRouteNote';
import { SponsorshipEvidence } from './SponsorshipEvidence';
import { VisaSalaryNote } from './VisaSalaryNote';

export function RoleSponsorship({ role }: { role: Schemas['RoleDetailResponse'] }) {
  return (
    <SponsorCheckCard company={role.company}>
      <SponsorshipEvidence role={role} />
      <VisaSalaryNote role={role} />
      <GraduateRouteNote role={role} />
    </SponsorCheckCard>
  );
}
