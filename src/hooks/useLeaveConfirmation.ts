import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';

import { requestConfirmation, type Confirmation } from '@/stores/dialog';
import { useIsSignedIn } from '@/stores/session';

export const DISCARD_CHANGES_CONFIRMATION: Confirmation = {
  title: 'Discard your changes?',
  message: "What you've entered hasn't been saved.",
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

/** While `isEnabled`, asks before the back button, a swipe or any other action removes the screen. */
export function useLeaveConfirmation(isEnabled: boolean, confirmation: Confirmation): void {
  const navigation = useNavigation();
  const isSignedIn = useIsSignedIn();
  usePreventRemove(isEnabled && isSignedIn, async ({ data }) => {
    if (await requestConfirmation(confirmation)) navigation.dispatch(data.action);
  });
}
