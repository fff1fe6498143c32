import type { CvScan } from '@/api/cv';
import { Card } from '@/components/ui/Card';
import { IconLine } from '@/components/ui/IconLine';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { capitalizeFirstLetter } from '@/utils/format';

import { SECTION_TITLES } from './sections';

function SectionText({ title, text }: { title: string; text: string }) {
  return (
    <Card>
      <Text variant="label" role="heading" aria-level={2}>
        {title}
      </Text>
      {text ? (
        <Text variant="small" tone="secondary" selectable>
          {text.replaceAll('\t', ' · ')}
        </Text>
      ) : (
        <IconLine icon="close-circle" tone="red">
          We didn't find this section.
        </IconLine>
      )}
    </Card>
  );
}

function FormatRisks({ risks }: { risks: CvScan['formatRisks'] }) {
  return (
    <Card>
      <Text variant="label" role="heading" aria-level={2}>
        Format check
      </Text>
      {risks.length === 0 && (
        <IconLine icon="checkmark-circle" tone="green">
          We found nothing in the layout that commonly trips up employers' software.
        </IconLine>
      )}
      {risks.map(({ code, title, advice }) => (
        <Column key={code} gap="xs">
          <IconLine icon="warning" tone="gold">
            {title}
          </IconLine>
          <Text variant="small" tone="muted">
            {advice}
          </Text>
        </Column>
      ))}
    </Card>
  );
}

/** The "What we read" view. */
export function ExtractedText({ scan }: { scan: CvScan }) {
  return (
    <>
      <FormatRisks risks={scan.formatRisks} />
      {scan.sections.map(({ name, text }) => (
        <SectionText key={name} title={SECTION_TITLES[name]} text={text} />
      ))}
      {scan.otherSections
        .filter(({ text }) => text !== '')
        .map(({ name, heading, text }) => (
          <SectionText key={name} title={heading ?? capitalizeFirstLetter(name)} text={text} />
        ))}
    </>
  );
}
