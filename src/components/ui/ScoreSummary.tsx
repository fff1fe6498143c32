import type { ReactNode } from 'react';

import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';

import { Row } from './Layout';
import { ScoreRing, type ScoreRingProps } from './ScoreRing';
import { WrappingColumn } from './WrappingColumn';

type ScoreSummaryProps = Omit<ScoreRingProps, 'size' | 'tone'> & { children: ReactNode };

/** The top of a result: a large ring, with `children` beside it. */
export function ScoreSummary({ children, ...ring }: ScoreSummaryProps) {
  const isNarrow = useIsNarrowScreen();
  return (
    <Row isWrapping gap={isNarrow ? 'md' : 'lg'}>
      <ScoreRing {...ring} size={isNarrow ? 88 : 108} />
      <WrappingColumn gap="xs" minWidth={140}>
        {children}
      </WrappingColumn>
    </Row>
  );
}
