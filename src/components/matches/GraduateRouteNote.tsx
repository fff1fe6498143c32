import { format, parseISO } from 'date-fns';
import { openBrowserAsync } from 'expo-web-browser';

import type { Schemas } from '@/api/types';
import { Button } from '@/components/ui/Button';
import { IconLine } from '@/components/ui/IconLine';
import { useUser } from '@/stores/session';

/** Tells a Graduate visa holder that a role without sponsorship may still be open to them. */
export function GraduateRouteNote({ role }: { role: Schemas['RoleDetailResponse'] }) {
  const isOnGraduateRoute = useUser()?.profile?.visaRoute === 'graduate';
  const canSponsor =
    role.sponsorStatus === 'licensed' && !role.isBRated && role.sponsorshipStatement !== 'refused';
  const rules = role.visaRules;
  if (!isOnGraduateRoute || canSponsor || !rules) return null;
  return (
    <>
      <IconLine icon="information-circle" tone="blue">
        You need no sponsor while your Graduate visa lasts: {rules.graduateRouteMonths} months for most people
        who apply from {format(parseISO(rules.graduateRouteApplicationsFrom), 'd MMMM yyyy')}.
      </IconLine>
      <Button
        variant="link"
        icon="open-outline"
        label="Graduate visa on GOV.UK"
        onPress={() => openBrowserAsync(rules.graduateRouteUrl)}
      />
    </>
  );
}
