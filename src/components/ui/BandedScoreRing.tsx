import { getScoreBand } from '@/utils/score';

import { ScoreRing } from './ScoreRing';

type BandedScoreRingProps = {
  label: string;
  /** From 0 to 100. */
  score: number;
  unit?: '%' | '';
  /** The default suits the start of a ListRow. */
  size?: number;
};

/** A ring in the colour of its score's band. */
export function BandedScoreRing({ label, score, unit = '', size = 44 }: BandedScoreRingProps) {
  return (
    <ScoreRing
      label={label}
      fraction={score / 100}
      valueText={`${score}${unit}`}
      tone={getScoreBand(score).tone}
      size={size}
    />
  );
}
