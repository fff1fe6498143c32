import { AllowanceNote } from '@/components/billing/AllowanceNote';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useIsOnline } from '@/hooks/useIsOnline';
import { CV_FILE_HINT } from '@/utils/cvFile';

import { CvIllustration } from './CvIllustration';

export function CvEmptyState({ onUpload, onAddAdvert }: { onUpload: () => void; onAddAdvert: () => void }) {
  const isOnline = useIsOnline();
  return (
    <EmptyState
      illustration={<CvIllustration />}
      title="See how your CV scores"
      message="Get a score out of 100 and the fixes that will raise it most."
    >
      <Button label="Upload your CV" icon="cloud-upload-outline" isDisabled={!isOnline} onPress={onUpload} />
      <Column gap="xs">
        <Text variant="caption" tone="muted" isCentered>
          {CV_FILE_HINT}
        </Text>
        <AllowanceNote counter="cvScans" />
      </Column>
      <Button variant="link" label="Scan against a job advert" isDisabled={!isOnline} onPress={onAddAdvert} />
    </EmptyState>
  );
}
