import { array, number, object, string } from 'yup';

import { createAccountStore } from './createAccountStore';

/** An answer that has not been submitted. `spokenSeconds` is 0 when all of it was typed. */
export type AnswerDraft = { text: string; spokenSeconds: number };

export const EMPTY_DRAFT: AnswerDraft = { text: '', spokenSeconds: 0 };

/** Bounds the drafts that abandoned interviews leave behind. */
const MAX_DRAFT_COUNT = 20;

const store = createAccountStore<(AnswerDraft & { key: string })[]>({
  name: 'answer-drafts:v1',
  schema: array(
    object({ key: string().required(), text: string().defined(), spokenSeconds: number().required() }),
  ).required(),
  initialData: [],
});

export function useAnswerDraft(key: string): AnswerDraft {
  return store.useStore((state) => state.data.find((draft) => draft.key === key) ?? EMPTY_DRAFT);
}

export function useAnswerDraftCount(): number {
  return store.useStore((state) => state.data.length);
}

/** An empty `text` removes the draft, and its spoken time with it. */
export function saveAnswerDraft(key: string, { text, spokenSeconds }: AnswerDraft): void {
  store.updateData((drafts) => {
    const otherDrafts = drafts.filter((draft) => draft.key !== key);
    return text === ''
      ? otherDrafts
      : [{ key, text, spokenSeconds }, ...otherDrafts].slice(0, MAX_DRAFT_COUNT);
  });
}
