import { Fragment } from 'react';

import { Screen } from '@/components/ui/Screen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Text } from '@/components/ui/Text';

export type LegalSection = { heading: string; text: string };

export function LegalDocument({ title, sections }: { title: string; sections: LegalSection[] }) {
  return (
    <Screen title={title} exit="back">
      {sections.map(({ heading, text }) => (
        <Fragment key={heading}>
          <SectionHeading title={heading} />
          <Text tone="secondary">{text}</Text>
        </Fragment>
      ))}
    </Screen>
  );
}
