import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { navigateToStart } from '@/utils/navigation';

export default function NotFoundScreen() {
  return (
    <Screen>
      <EmptyState
        icon="compass"
        title="We can't find that page"
        message="The link may be out of date or incomplete."
      >
        <Button label="Go to Gradlane" onPress={navigateToStart} />
      </EmptyState>
    </Screen>
  );
}
