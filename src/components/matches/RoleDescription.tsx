import { openBrowserAsync } from 'expo-web-browser';

import type { Schemas } from '@/api/types';
import { Button } from '@/components/ui/Button';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Text } from '@/components/ui/Text';
import { formatDate } from '@/utils/format';

export function RoleDescription({ role }: { role: Schemas['RoleDetailResponse'] }) {
  const closing = role.closesAt ? `Closing date ${formatDate(role.closesAt)}` : 'No closing date given';
  return (
    <>
      <SectionHeading title="About the role" />
      <Text variant="caption" tone="muted">
        Posted {formatDate(role.postedAt)} · {closing}
      </Text>
      <Text tone="secondary" selectable>
        {role.description || 'The full description is in the original advert.'}
      </Text>
      <Button
        variant="link"
        icon="open-outline"
        label="View the original advert"
        onPress={() => openBrowserAsync(role.url)}
      />
    </>
  );
}
