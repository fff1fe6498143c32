import { Card } from '@/components/ui/Card';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Text } from '@/components/ui/Text';

import { useFakeStore } from './fakeBilling';

const OUTCOMES = [
  { value: 'success', label: 'Succeed' },
  { value: 'cancelled', label: 'Cancel' },
  { value: 'failed', label: 'Fail' },
] as const;

export function FakeBillingControls() {
  const outcome = useFakeStore((state) => state.outcome);
  return (
    <Card>
      <Text variant="caption" tone="gold">
        Sandbox store: the next purchase will
      </Text>
      <ChipGroup
        label="Sandbox purchase outcome"
        options={OUTCOMES}
        value={outcome}
        onChange={(value) => useFakeStore.setState({ outcome: value })}
      />
    </Card>
  );
}
