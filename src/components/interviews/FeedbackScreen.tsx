import { router } from 'expo-router';
import { useState } from 'react';

import type { Interview } from '@/api/interviews';
import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { IconLine } from '@/components/ui/IconLine';
import { Screen } from '@/components/ui/Screen';
import { useIsOnline } from '@/hooks/useIsOnline';
import { navigateBack } from '@/utils/navigation';

import { AnswerFeedbackCard } from './AnswerFeedbackCard';
import { FeedbackSummaryCard } from './FeedbackSummaryCard';

export function FeedbackScreen({ interview }: { interview: Interview }) {
  const { id, turns, limitations } = interview;
  const [turnIndex, setTurnIndex] = useState(0);
  const isOnline = useIsOnline();
  const turn = turns[turnIndex];

  const footer = turn?.retriesLeft ? (
    <Button
      label="Try this answer again"
      isDisabled={!isOnline}
      onPress={() => router.navigate({ pathname: '/interviews/[id]/retry', params: { id, turnIndex } })}
    />
  ) : (
    <Button label="Done" onPress={navigateBack} />
  );

  return (
    <Screen title="Your feedback" exit="close" footer={footer}>
      <FeedbackSummaryCard interview={interview} />
      {turns.length > 1 && (
        <ChipGroup
          label="Answer"
          options={turns.map(({ index }) => ({ value: index, label: `Answer ${index + 1}` }))}
          value={turnIndex}
          onChange={setTurnIndex}
        />
      )}
      {turn && <AnswerFeedbackCard key={`${turnIndex}:${turn.retries.length}`} turn={turn} />}
      {limitations.map((limitation) => (
        <IconLine key={limitation} icon="information-circle-outline" tone="muted">
          {limitation}
        </IconLine>
      ))}
    </Screen>
  );
}
