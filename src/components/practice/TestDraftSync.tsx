import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';

import type { TestResult } from '@/api/aptitude';
import { useSecondsLeft } from '@/hooks/useSecondsLeft';
import { useUploadTestDraft } from '@/queries/aptitude';
import { needsUpload, submitTestDraft, useTestDrafts, type TestDraft } from '@/stores/testDrafts';
import { showToast } from '@/stores/toast';
import { playHaptic } from '@/utils/haptics';

function DraftUploader({ draft }: { draft: TestDraft }) {
  const testId = draft.session.id;
  const isOnScreen = usePathname() === `/tests/${testId}`;
  const hasExpired = useSecondsLeft(draft.deadlineMs) === 0;
  const isUploadDue = needsUpload(draft);

  function announceResult({ correct, questions }: TestResult): void {
    playHaptic('result');
    if (isOnScreen) return;
    showToast({
      kind: 'success',
      message: `Your test has been marked: ${correct} out of ${questions}.`,
      action: { label: 'View', onPress: () => router.navigate(`/tests/${testId}`) },
    });
  }

  const { mutate, isPending, submittedAt } = useUploadTestDraft(testId, announceResult);

  useEffect(() => {
    if (hasExpired) submitTestDraft(testId);
  }, [hasExpired, testId]);

  // `submittedAt` reruns this after an upload that ended before its pending state was rendered.
  useEffect(() => {
    if (isUploadDue && !isPending) mutate();
  }, [isUploadDue, isPending, submittedAt, mutate]);

  return null;
}

/** Saves answers and submits expired tests, whichever screen is open. */
export function TestDraftSync() {
  return useTestDrafts().map((draft) => <DraftUploader key={draft.session.id} draft={draft} />);
}
