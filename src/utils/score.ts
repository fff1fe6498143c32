import type { Tone } from '@/constants/theme';

type ScoreBand = { tone: Tone; label: 'Strong' | 'Fair' | 'Weak' };

export const SCORE_BANDS: Record<'strong' | 'fair' | 'weak', ScoreBand> = {
  strong: { tone: 'green', label: 'Strong' },
  fair: { tone: 'gold', label: 'Fair' },
  weak: { tone: 'red', label: 'Weak' },
};

const MIN_STRONG_PERCENT = 75;
const MIN_FAIR_PERCENT = 50;

/** Maps a score from 0 to 100 to its colour and word. */
export function getScoreBand(percent: number): ScoreBand {
  if (percent >= MIN_STRONG_PERCENT) return SCORE_BANDS.strong;
  if (percent >= MIN_FAIR_PERCENT) return SCORE_BANDS.fair;
  return SCORE_BANDS.weak;
}
