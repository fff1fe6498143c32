import { BandedScoreRing } from '@/components/ui/BandedScoreRing';

export function MatchRing({ percent, size }: { percent: number; size: number }) {
  return <BandedScoreRing label={`${percent}% match`} score={percent} unit="%" size={size} />;
}
