import type { ReactNode } from 'react';

import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';

import { Column, Row } from './Layout';
import { ScoreRing, type ScoreRingProps } from './ScoreRing';

type ScoreSummaryProps = Omit<ScoreRingProps, 'size' | 'tone'> & { children: ReactNode };

/** The top of a result: a large ring, with `children` beside it. */
export function ScoreSummary({ children, ...ring }: ScoreSummaryProps) {
  const isNarrow = useIsNarrowScreen();
  return (
    <Row gap={isNarrow ? 'md' : 'lg'}>
      <ScoreRing {...ring} size={isNarrow ? 88 : 108} />
      <Column gap="xs" isFlexible>
        {children}
      </Column>
    </Row>
  );
}
