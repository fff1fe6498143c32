import { G, Rect } from 'react-native-svg';

import type { MarkedAnswer } from '@/api/aptitude';
import { tones } from '@/constants/theme';
import { formatCount } from '@/utils/format';

import { ChartCanvas, ChartLabel, LABEL_HEIGHT } from './ChartCanvas';

const PLOT_HEIGHT = 72;
const BASELINE_Y = LABEL_HEIGHT + PLOT_HEIGHT;
const MIN_BAR_HEIGHT = 3;
const MAX_BAR_WIDTH = 18;
// A two-digit question number needs this width; narrower slots label every other bar.
const MIN_LABEL_SLOT_WIDTH = 18;

function describeTimes(review: MarkedAnswer[]): string {
  return review
    .map(({ answer, isCorrect }, index) => {
      const time = formatCount(Math.round(answer.seconds), 'second');
      return `Question ${index + 1}: ${time}, ${isCorrect ? 'right' : 'missed'}.`;
    })
    .join(' ');
}

/** One bar per question. A missed question is red and has a cross above it. */
export function TimeChart({ review }: { review: MarkedAnswer[] }) {
  const maxSeconds = Math.max(1, ...review.map(({ answer }) => answer.seconds));

  function renderBars(width: number) {
    const slotWidth = width / review.length;
    const barWidth = Math.min(MAX_BAR_WIDTH, slotWidth * 0.7);
    return review.map(({ answer, isCorrect }, index) => {
      const centerX = (index + 0.5) * slotWidth;
      const height = Math.max(MIN_BAR_HEIGHT, (answer.seconds / maxSeconds) * PLOT_HEIGHT);
      return (
        <G key={answer.itemId}>
          <Rect
            x={centerX - barWidth / 2}
            y={BASELINE_Y - height}
            width={barWidth}
            height={height}
            rx={4}
            fill={isCorrect ? tones.green : tones.red}
          />
          {!isCorrect && (
            <ChartLabel x={centerX} y={BASELINE_Y - height - 5} tone="red">
              ×
            </ChartLabel>
          )}
          {(slotWidth >= MIN_LABEL_SLOT_WIDTH || index % 2 === 0) && (
            <ChartLabel x={centerX} y={BASELINE_Y + LABEL_HEIGHT - 2} tone="muted">
              {String(index + 1)}
            </ChartLabel>
          )}
        </G>
      );
    });
  }

  return (
    <ChartCanvas label={describeTimes(review)} height={BASELINE_Y + LABEL_HEIGHT}>
      {renderBars}
    </ChartCanvas>
  );
}
