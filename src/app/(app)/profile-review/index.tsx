import { router, useLocalSearchParams } from 'expo-router';

import { ReviewFormScreen } from '@/components/reviews/ReviewFormScreen';
import { ReviewHistoryScreen } from '@/components/reviews/ReviewHistoryScreen';
import { ChipGroup } from '@/components/ui/ChipGroup';

const VIEW_OPTIONS = [
  { value: 'new', label: 'New review' },
  { value: 'earlier', label: 'Earlier reviews' },
];

function setView(view: string): void {
  router.setParams({ view });
}

export default function ProfileOptimiserScreen() {
  const isHistoryVisible = useLocalSearchParams<{ view?: string }>().view === 'earlier';
  const screen = {
    title: 'Profile optimiser',
    toolbar: (
      <ChipGroup
        label="View"
        options={VIEW_OPTIONS}
        value={isHistoryVisible ? 'earlier' : 'new'}
        onChange={setView}
      />
    ),
  };
  return isHistoryVisible ? (
    <ReviewHistoryScreen {...screen} onStartReview={() => setView('new')} />
  ) : (
    <ReviewFormScreen {...screen} />
  );
}
