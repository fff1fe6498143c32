import { router } from 'expo-router';

import { IconButton } from '@/components/ui/IconButton';
import { IconDisc } from '@/components/ui/IconDisc';
import { ListRow } from '@/components/ui/ListRow';
import { useAbandonInterview, useActiveInterview } from '@/queries/interviews';
import { requestConfirmation } from '@/stores/dialog';

import { buildInterviewHref } from './navigation';

export function ActiveInterviewRow() {
  const { data: interview } = useActiveInterview();
  const abandonInterview = useAbandonInterview();
  if (!interview) return null;

  async function confirmDiscard(id: string): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Discard this interview?',
      message: "You won't get feedback on its answers, and it won't count towards your monthly limit.",
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (isConfirmed) abandonInterview.mutate(id);
  }

  return (
    <ListRow
      title="Resume interview"
      subtitle={interview.role}
      leading={<IconDisc icon="play" tone="green" />}
      onPress={() => router.navigate(buildInterviewHref(interview.id))}
      control={
        <IconButton
          icon="trash-outline"
          tone="muted"
          label="Discard interview"
          onPress={() => confirmDiscard(interview.id)}
        />
      }
    />
  );
}
