import { router } from 'expo-router';
import { useState } from 'react';

import type { TestResult } from '@/api/aptitude';
import { AllowanceNote } from '@/components/billing/AllowanceNote';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen } from '@/components/ui/Screen';
import { APTITUDE_TYPES } from '@/constants/aptitude';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useStartTest } from '@/queries/aptitude';

import { AnswerReview } from './AnswerReview';
import { ScoreCard, TimeCard, TopicsCard } from './ResultSummary';

type ResultView = 'mistakes' | 'all' | 'topics';

function PracticeAgainButton({ result }: { result: TestResult }) {
  const { type, questions, hasExtraTime, weakestTopic } = result;
  const isOnline = useIsOnline();
  const start = useStartTest();

  function startTest(): void {
    start.mutate(
      { type, questionCount: questions, hasExtraTime, topic: weakestTopic?.id },
      { onSuccess: ({ id }) => router.replace(`/tests/${id}`) },
    );
  }

  return (
    <>
      <Button
        label={weakestTopic ? `Practise ${weakestTopic.label.toLowerCase()}` : 'Take another test'}
        isLoading={start.isPending}
        isDisabled={!isOnline}
        onPress={startTest}
      />
      <AllowanceNote counter="tests" detail="It counts once you start." />
    </>
  );
}

export function TestResults({ result }: { result: TestResult }) {
  const mistakeCount = result.questions - result.correct;
  const [view, setView] = useState<ResultView>(mistakeCount > 0 ? 'mistakes' : 'all');
  const views: { value: ResultView; label: string }[] = [
    { value: 'mistakes', label: `Mistakes (${mistakeCount})` },
    { value: 'all', label: 'All answers' },
    { value: 'topics', label: 'Topics' },
  ];

  return (
    <Screen
      title={`${APTITUDE_TYPES[result.type].label} results`}
      exit="close"
      footer={<PracticeAgainButton result={result} />}
    >
      <OfflineBanner detail="Starting a test needs a connection." />
      {result.isLate && (
        <Banner
          icon="time"
          message="This test reached us after its time limit. All your answers have been marked."
        />
      )}
      <ScoreCard result={result} />
      <TimeCard result={result} />
      <ChipGroup
        label="Show"
        options={views.filter(({ value }) => value !== 'mistakes' || mistakeCount > 0)}
        value={view}
        onChange={setView}
      />
      {view === 'topics' ? (
        <TopicsCard result={result} />
      ) : (
        result.review.map(
          (marked, index) =>
            (view === 'all' || !marked.isCorrect) && (
              <AnswerReview key={marked.question.id} marked={marked} questionNumber={index + 1} />
            ),
        )
      )}
    </Screen>
  );
}
