import type { CvFix } from '@/api/cv';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { HighlightedText } from '@/components/ui/HighlightedText';
import { IconLine } from '@/components/ui/IconLine';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';

type FixAdviceProps = { fix: Pick<CvFix, 'quote' | 'highlight' | 'reason' | 'skills' | 'rewrite'> };

export function FixAdvice({ fix }: FixAdviceProps) {
  return (
    <>
      {fix.quote && (
        <Card variant="inset">
          <HighlightedText text={fix.quote} phrase={fix.highlight ?? ''} />
        </Card>
      )}
      <Text variant="small" tone="muted">
        {fix.reason}
      </Text>
      {fix.skills.length > 0 && (
        <Row gap="sm" isWrapping>
          {fix.skills.map((skill) => (
            <Badge key={skill} label={skill} tone="blue" />
          ))}
        </Row>
      )}
      <IconLine icon="sparkles" tone="accent">
        <HighlightedText text={`Try: ${fix.rewrite}`} />
      </IconLine>
    </>
  );
}
