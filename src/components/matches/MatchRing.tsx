import { ScoreRing } from '@/components/ui/ScoreRing';
import { getScoreBand } from '@/utils/score';

export function MatchRing({ percent, size }: { percent: number; size: number }) {
  return (
    <ScoreRing
      label={`${percent}% match`}
      fraction={percent / 100}
      valueText={`${percent}%`}
      tone={getScoreBand(percent).tone}
      size={size}
    />
  );
}
