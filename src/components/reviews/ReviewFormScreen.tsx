import { router } from 'expo-router';
import { Formik } from 'formik';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ProfileReview } from '@/api/reviews';
import { AllowanceNote } from '@/components/billing/AllowanceNote';
import { Button } from '@/components/ui/Button';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { FormField } from '@/components/ui/FormField';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useCreateReview } from '@/queries/reviews';
import { EMPTY_REVIEW_DRAFT, updateReviewDraft, useReviewDraft } from '@/stores/reviewDraft';
import { playHaptic } from '@/utils/haptics';

import { PROFILE_FIELDS, reviewSchema } from './reviewForm';

type ReviewFormScreenProps = { title: string; toolbar: ReactNode };

function openScorecard(review: ProfileReview): void {
  playHaptic('result');
  updateReviewDraft(EMPTY_REVIEW_DRAFT);
  router.replace(`/profile-review/${review.id}`);
}

export function ReviewFormScreen(screen: ReviewFormScreenProps) {
  const draft = useReviewDraft();
  const createReview = useCreateReview();
  const isOnline = useIsOnline();

  if (!draft) {
    return (
      <Screen {...screen} exit="back">
        <Skeleton shapes={[80, 140, 140]} />
      </Screen>
    );
  }

  return (
    <Formik
      initialValues={draft}
      validationSchema={reviewSchema}
      onSubmit={(sections) => createReview.mutate(sections, { onSuccess: openScorecard })}
    >
      {({ submitForm }) => (
        <Screen
          {...screen}
          exit="back"
          footer={
            <>
              <ErrorBanner error={createReview.error} />
              <Button
                label="Score my profile"
                isLoading={createReview.isPending}
                isDisabled={!isOnline}
                onPress={submitForm}
              />
              <AllowanceNote counter="reviews" />
            </>
          }
        >
          <OfflineBanner detail="Your draft is saved, and you can score it when you reconnect." />
          <Text variant="small" tone="muted">
            Paste from your LinkedIn profile. Leave a section empty if you haven&apos;t written it yet.
          </Text>
          {PROFILE_FIELDS.map((field) => (
            <FormField
              key={field.name}
              {...field}
              multiline
              style={field.name === 'headline' ? styles.headlineInput : styles.sectionInput}
              onChangeText={(text) => updateReviewDraft({ [field.name]: text })}
            />
          ))}
        </Screen>
      )}
    </Formik>
  );
}

const styles = StyleSheet.create({
  headlineInput: { minHeight: 72 },
  // A long paste scrolls inside its field, so the fields after it stay within reach.
  sectionInput: { maxHeight: 220 },
});
