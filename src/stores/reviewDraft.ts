import { object, string } from 'yup';

import type { ProfileSections } from '@/api/reviews';

import { createAccountStore } from './createAccountStore';

export const EMPTY_REVIEW_DRAFT: ProfileSections = { headline: '', about: '', experience: '' };

/** The profile text that has been pasted but not yet reviewed. */
const store = createAccountStore<ProfileSections>({
  name: 'review-draft:v1',
  schema: object({ headline: string().defined(), about: string().defined(), experience: string().defined() }),
  initialData: EMPTY_REVIEW_DRAFT,
});

/** Undefined until the stored draft has been read. */
export function useReviewDraft(): ProfileSections | undefined {
  return store.useStore((state) => (state.isLoaded ? state.data : undefined));
}

export function updateReviewDraft(sections: Partial<ProfileSections>): void {
  store.updateData((draft) => ({ ...draft, ...sections }));
}
