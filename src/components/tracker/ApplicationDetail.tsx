import { router } from 'expo-router';
import { openBrowserAsync } from 'expo-web-browser';

import { PractiseRoleRow } from '@/components/interviews/PractiseRoleRow';
import { SponsorCheckCard } from '@/components/sponsors/SponsorCheckCard';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { CompanyHeading } from '@/components/ui/CompanyHeading';
import { IconDisc } from '@/components/ui/IconDisc';
import { IconLine } from '@/components/ui/IconLine';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Text } from '@/components/ui/Text';
import { requestConfirmation } from '@/stores/dialog';
import { useTracker } from '@/stores/tracker';
import { listAllowedStatuses, type TrackedApplication } from '@/utils/tracker/application';
import { formatCount, formatDate } from '@/utils/format';
import { navigateBack } from '@/utils/navigation';

import { DeadlineRemindersRow } from './DeadlineRemindersRow';
import { STATUS_STYLES } from './labels';
import { RoundList } from './RoundList';
import { SyncBanner } from './SyncBanner';

export function ApplicationDetail({ application }: { application: TrackedApplication }) {
  const tracker = useTracker();
  const { id, title, company, status, url, closingDate, notes, rounds } = application;

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this application?',
      message: `It will be removed from all your devices, with its notes${rounds.length > 0 ? ` and ${formatCount(rounds.length, 'round')}` : ''}.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    navigateBack();
    tracker.remove(id);
  }

  return (
    <Screen
      exit="back"
      action={
        <Chip
          label="Edit"
          icon="create-outline"
          onPress={() => router.navigate(`/applications/${id}/edit`)}
        />
      }
    >
      <SyncBanner />
      <CompanyHeading company={company} title={title} subtitle={company} />
      <Card>
        <Text variant="label">Status</Text>
        <ChipGroup
          label="Status"
          options={listAllowedStatuses(status).map((value) => ({ value, label: STATUS_STYLES[value].label }))}
          value={status}
          onChange={(value) => tracker.edit(id, { status: value })}
        />
        {closingDate && (
          <IconLine icon="hourglass" tone="pink">
            Closing date: {formatDate(closingDate)}
          </IconLine>
        )}
      </Card>
      {url && (
        <ListRow
          leading={<IconDisc icon="open-outline" tone="blue" />}
          title="Open the posting"
          subtitle={url.split('/')[2]}
          onPress={() => openBrowserAsync(url)}
        />
      )}
      <PractiseRoleRow applicationId={id} title={title} />
      <RoundList application={application} />
      {(rounds.length > 0 || closingDate) && <DeadlineRemindersRow />}
      <SectionHeading
        title="Notes"
        trailing={
          <Button
            variant="link"
            label={notes ? 'Edit notes' : 'Add notes'}
            onPress={() => router.navigate(`/applications/${id}/notes`)}
          />
        }
      />
      <Card>
        <Text variant="small" tone={notes ? 'secondary' : 'muted'} selectable>
          {notes || 'Who you spoke to, what they asked, and what to prepare next.'}
        </Text>
      </Card>
      <SponsorCheckCard company={company} />
      <Button variant="destructive" label="Delete application" onPress={confirmDeletion} />
    </Screen>
  );
}
