import { useAnswerDraftCount } from '@/stores/answerDrafts';
import { useReviewDraft } from '@/stores/reviewDraft';
import { needsUpload, useTestDrafts } from '@/stores/testDrafts';
import { usePendingChangeCount } from '@/stores/tracker';
import { formatCount } from '@/utils/format';

/** Describes each kind of work that only this device holds, such as "2 tracker changes". */
export function useUnsentWork(): string[] {
  const changeCount = usePendingChangeCount();
  const testCount = useTestDrafts().filter(needsUpload).length;
  const answerCount = useAnswerDraftCount();
  const hasReviewDraft = Object.values(useReviewDraft() ?? {}).some((text) => text.trim() !== '');

  return [
    changeCount > 0 && formatCount(changeCount, 'tracker change'),
    testCount > 0 && `your answers to ${formatCount(testCount, 'test')}`,
    answerCount > 0 && formatCount(answerCount, 'draft interview answer'),
    hasReviewDraft && 'your draft LinkedIn profile',
  ].filter((description) => description !== false);
}
