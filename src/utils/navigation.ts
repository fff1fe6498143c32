import { router } from 'expo-router';

/** Goes back, or to the start screen when a link opened this screen with no history. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
