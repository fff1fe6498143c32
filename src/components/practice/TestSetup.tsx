import { router } from 'expo-router';
import { useState } from 'react';

import type { AptitudeType, TestTypeSummary } from '@/api/aptitude';
import { AllowanceNote } from '@/components/billing/AllowanceNote';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { IconDisc } from '@/components/ui/IconDisc';
import { IconLine } from '@/components/ui/IconLine';
import { Column, Row } from '@/components/ui/Layout';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Text } from '@/components/ui/Text';
import { WrappingColumn } from '@/components/ui/WrappingColumn';
import { APTITUDE_TYPES } from '@/constants/aptitude';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useStartTest, useTestSummaries } from '@/queries/aptitude';
import { useTestDrafts } from '@/stores/testDrafts';

const QUESTION_COUNT_OPTIONS = [10, 15, 20].map((value) => ({ value, label: String(value) }));
const TIMING_OPTIONS = [
  { value: 'standard', label: 'Standard' },
  { value: 'extra', label: '25% extra' },
] as const;

function describeTimeLimit(summary: TestTypeSummary, questionCount: number, hasExtraTime: boolean): string {
  const pace = summary.secondsPerQuestion * (hasExtraTime ? 1 + summary.extraTimePercent / 100 : 1);
  const totalSeconds = Math.round(pace * questionCount);
  const seconds = totalSeconds % 60;
  const limit = `${Math.floor(totalSeconds / 60)} min${seconds > 0 ? ` ${seconds} s` : ''}`;
  return `${limit} in all, about ${Math.round(pace)} seconds a question`;
}

function NewTestForm({ type, summary }: { type: AptitudeType; summary?: TestTypeSummary }) {
  const [questionCount, setQuestionCount] = useState(10);
  const [hasExtraTime, setHasExtraTime] = useState(false);
  const isOnline = useIsOnline();
  const start = useStartTest();

  function startTest(): void {
    start.mutate(
      { type, questionCount, hasExtraTime },
      { onSuccess: ({ id }) => router.navigate(`/tests/${id}`) },
    );
  }

  return (
    <>
      <Card>
        <Column gap="xs">
          <Text variant="label">Questions</Text>
          <ChipGroup
            label="Questions"
            options={QUESTION_COUNT_OPTIONS}
            value={questionCount}
            onChange={setQuestionCount}
          />
        </Column>
        <Column gap="xs">
          <Text variant="label">Time</Text>
          <ChipGroup
            label="Time"
            options={TIMING_OPTIONS}
            value={hasExtraTime ? 'extra' : 'standard'}
            onChange={(timing) => setHasExtraTime(timing === 'extra')}
          />
        </Column>
        {summary && (
          <IconLine icon="time" tone="gold">
            {describeTimeLimit(summary, questionCount, hasExtraTime)}
          </IconLine>
        )}
      </Card>
      <OfflineBanner detail="Starting a test needs a connection." />
      <Button label="Start test" isLoading={start.isPending} isDisabled={!isOnline} onPress={startTest} />
      <AllowanceNote counter="tests" detail="It counts once you start." />
    </>
  );
}

/** Offers the unfinished test of this type, or else the choices for a new one. */
export function TestSetup({ type }: { type: AptitudeType }) {
  const { icon, tone, description } = APTITUDE_TYPES[type];
  const summary = useTestSummaries().data?.find((candidate) => candidate.type === type);
  const unfinishedTest =
    useTestDrafts().find(({ session }) => session.type === type)?.session ?? summary?.unfinishedTest;

  return (
    <>
      <Row isWrapping>
        <IconDisc icon={icon} tone={tone} size={48} />
        <WrappingColumn minWidth={200}>
          <Text variant="small" tone="secondary">
            {description}
          </Text>
        </WrappingColumn>
      </Row>
      {unfinishedTest ? (
        <Card variant="highlight">
          <Text variant="subheading">You have an unfinished test</Text>
          <Text variant="small" tone="secondary">
            Your answers so far are saved. Once its time has run out, it is marked as it stands.
          </Text>
          <Button label="Resume test" onPress={() => router.navigate(`/tests/${unfinishedTest.id}`)} />
        </Card>
      ) : (
        <NewTestForm type={type} summary={summary} />
      )}
    </>
  );
}
