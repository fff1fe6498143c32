import { useState } from 'react';

import type { CvScan } from '@/api/cv';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconLine } from '@/components/ui/IconLine';
import { Text } from '@/components/ui/Text';
import { formatCount } from '@/utils/format';

import { FixCard } from './FixCard';
import { listRankedFixes } from './sections';

// Enough for one sitting, and it keeps the actions below the list within reach.
const INITIAL_OPEN_FIX_COUNT = 5;

export function FixList({ scan }: { scan: CvScan }) {
  const fixes = listRankedFixes(scan);
  const [isExpanded, setIsExpanded] = useState(false);
  const openFixes = fixes.filter((fix) => !fix.done);
  const [topFix] = openFixes;
  const hiddenFixes = isExpanded ? [] : openFixes.slice(INITIAL_OPEN_FIX_COUNT);
  return (
    <>
      {fixes
        .filter((fix) => !hiddenFixes.includes(fix))
        .map((fix) => (
          <FixCard key={fix.id} fix={fix} isHighlighted={fix === topFix} />
        ))}
      {hiddenFixes.length > 0 && (
        <Button
          variant="secondary"
          label={`Show ${formatCount(hiddenFixes.length, 'more fix', 'more fixes')}`}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {!topFix && (
        <EmptyState
          icon="checkmark-done"
          tone="green"
          title={fixes.length > 0 ? 'Every fix is done' : 'Nothing to fix'}
          message={
            fixes.length > 0
              ? 'Upload the new version to see your score move.'
              : 'This CV passed all of our checks.'
          }
        />
      )}
      {scan.resolvedFixes.length > 0 && (
        <Card>
          <Text variant="label" tone="green">
            {formatCount(scan.resolvedFixes.length, 'fix', 'fixes')} resolved since your last scan
          </Text>
          {scan.resolvedFixes.map((fix, index) => (
            <IconLine key={index} icon="checkmark-circle" tone="green">
              {fix.text}
            </IconLine>
          ))}
        </Card>
      )}
    </>
  );
}
