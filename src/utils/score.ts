import type { Tone } from '@/constants/theme';

export type ScoreBand = { tone: Tone; label: 'Strong' | 'Fair' | 'Weak' };

const MIN_STRONG_PERCENT = 75;
const MIN_FAIR_PERCENT = 50;

/** Maps a score from 0 to 100 to its colour and word. */
export function getScoreBand(percent: number): ScoreBand {
  if (percent >= MIN_STRONG_PERCENT) return { tone: 'green', label: 'Strong' };
  if (percent >= MIN_FAIR_PERCENT) return { tone: 'gold', label: 'Fair' };
  return { tone: 'red', label: 'Weak' };
}
