import { openURL } from 'expo-linking';
import { ActivityIndicator } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconDisc } from '@/components/ui/IconDisc';
import { ListRow } from '@/components/ui/ListRow';
import { spacing, tones } from '@/constants/theme';
import { useDownloadData } from '@/queries/account';
import { useResendConfirmation } from '@/queries/auth';

const STORE_SUBSCRIPTIONS_URL = 'https://apps.apple.com/account/subscriptions';

export function ConfirmEmailRow() {
  const resend = useResendConfirmation();
  return (
    <ListRow
      leading={<IconDisc icon="mail-unread" tone="gold" />}
      title="Confirm your e-mail"
      subtitle="Needed before you upgrade"
      trailing={
        <Button
          variant="link"
          label="Resend"
          isLoading={resend.isPending}
          onPress={() => resend.mutate()}
          style={{ marginHorizontal: -spacing.md }}
        />
      }
    />
  );
}

export function ManageSubscriptionRow() {
  return (
    <ListRow
      leading={<IconDisc icon="card" tone="gold" />}
      title="Manage subscription"
      subtitle="Change or cancel in the App Store"
      onPress={() => openURL(STORE_SUBSCRIPTIONS_URL)}
    />
  );
}

export function DownloadDataRow() {
  const download = useDownloadData();
  return (
    <ListRow
      leading={<IconDisc icon="download" tone="green" />}
      title="Download your data"
      subtitle="Everything we hold about you"
      trailing={
        download.isPending ? <ActivityIndicator color={tones.accent} aria-label="Downloading" /> : undefined
      }
      onPress={download.isPending ? undefined : () => download.mutate()}
    />
  );
}
