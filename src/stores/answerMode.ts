import { string } from 'yup';

import type { InterviewMode } from '@/api/interviews';

import { createAccountStore } from './createAccountStore';

/** The mode that the user last chose on this device, with which the next interview or drill starts. */
const store = createAccountStore<InterviewMode>({
  name: 'answer-mode:v1',
  schema: string<InterviewMode>().oneOf(['voice', 'text']).required(),
  initialData: 'voice',
});

export function usePreferredMode(): InterviewMode {
  return store.useStore((state) => state.data);
}

export function setPreferredMode(mode: InterviewMode): void {
  store.updateData(() => mode);
}
