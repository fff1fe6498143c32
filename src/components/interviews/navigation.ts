import type { Href } from 'expo-router';

/** The screen that resumes an active interview or shows a completed one's feedback. */
export function buildInterviewHref(id: string): Href {
  return { pathname: '/interviews/[id]', params: { id } };
}
