import { router } from 'expo-router';
import { openBrowserAsync } from 'expo-web-browser';

import type { Schemas } from '@/api/types';
import { RoleCard } from '@/components/matches/RoleCard';
import { Button } from '@/components/ui/Button';
import { IconDisc } from '@/components/ui/IconDisc';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Text } from '@/components/ui/Text';

import { formatOpenRoleCount } from './labels';

function formatWebsite(url: string): string {
  return url.replace(/^https?:\/\/(www\.)?/i, '').replace(/\/$/, '');
}

export function CompanyDetails({ sponsor }: { sponsor: Schemas['SponsorDetailResponse'] }) {
  const { websiteUrl, hiringLocations, roles, openRoleCount } = sponsor;
  return (
    <>
      {(websiteUrl || hiringLocations.length > 0) && <SectionHeading title="Company details" />}
      {websiteUrl && (
        <ListRow
          leading={<IconDisc icon="globe-outline" tone="blue" />}
          title="Website"
          subtitle={formatWebsite(websiteUrl)}
          onPress={() => openBrowserAsync(websiteUrl)}
        />
      )}
      {hiringLocations.length > 0 && (
        <ListRow
          leading={<IconDisc icon="location" tone="pink" />}
          title="Hiring in"
          subtitle={hiringLocations.join(' · ')}
        />
      )}
      <SectionHeading title={openRoleCount > 0 ? formatOpenRoleCount(openRoleCount) : 'Open roles'} />
      {roles.length === 0 && (
        <>
          <Text tone="muted">
            We have no open roles from this employer. If you find one on its own careers page, track it here.
          </Text>
          <Button
            variant="secondary"
            icon="add"
            label="Add an application"
            onPress={() =>
              router.navigate({ pathname: '/applications/new', params: { company: sponsor.name } })
            }
          />
        </>
      )}
      {openRoleCount > roles.length && (
        <Text variant="small" tone="muted">
          Your best {roles.length} matches. Search Matches for the rest.
        </Text>
      )}
      {roles.map((role) => (
        <RoleCard key={role.id} role={role} />
      ))}
    </>
  );
}
