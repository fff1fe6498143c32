import { router } from 'expo-router';

import type { ProfileReview } from '@/api/reviews';
import { Button } from '@/components/ui/Button';
import { requestConfirmation } from '@/stores/dialog';
import { updateReviewDraft, useReviewDraft } from '@/stores/reviewDraft';

import { hasProfileText, PROFILE_FIELDS } from './reviewForm';

const REPLACE_DRAFT_CONFIRMATION = {
  title: 'Replace your draft?',
  message: "You have a draft that hasn't been scored. This review's text will take its place.",
  confirmLabel: 'Replace draft',
  isDestructive: true,
};

/** Opens the form with the text of `review`. */
export function EditReviewButton({ review }: { review: ProfileReview }) {
  const draft = useReviewDraft();
  const hasOtherDraft =
    draft && hasProfileText(draft) && PROFILE_FIELDS.some(({ name }) => draft[name] !== review[name]);

  async function editReview(): Promise<void> {
    if (hasOtherDraft && !(await requestConfirmation(REPLACE_DRAFT_CONFIRMATION))) return;
    const { headline, about, experience } = review;
    updateReviewDraft({ headline, about, experience });
    router.dismissTo({ pathname: '/profile-review', params: { view: 'new' } });
  }

  return <Button label="Edit and score again" onPress={editReview} />;
}
