import { router } from 'expo-router';

import { getSession } from '@/stores/session';

/** The router ignores navigation to a protected route, so "/" works only after onboarding. */
function getStartPath(): string {
  const user = getSession()?.user;
  if (!user) return '/welcome';
  return user.profile ? '/' : '/target-role';
}

export function navigateToStart(): void {
  router.dismissTo(getStartPath());
}

/** Goes back, or to the start screen when a link opened this screen with no history. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace(getStartPath());
}
