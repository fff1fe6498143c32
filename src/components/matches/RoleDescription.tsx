import { openBrowserAsync } from 'expo-web-browser';

import type { Schemas } from '@/api/types';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Text } from '@/components/ui/Text';
import { formatDate } from '@/utils/format';

const BULLET = /^[•*-] /;

/** List items hang from their bullets, and a line that introduces them is set as a heading. */
function Paragraph({ lines }: { lines: string[] }) {
  return (
    <Column gap="xs">
      {lines.map((line, index) =>
        BULLET.test(line) ? (
          <Row key={index} gap="sm" align="flex-start">
            <Text tone="accent" aria-hidden>
              •
            </Text>
            <Column isFlexible>
              <Text tone="secondary" selectable>
                {line.replace(BULLET, '')}
              </Text>
            </Column>
          </Row>
        ) : (
          <Text
            key={index}
            variant={BULLET.test(lines[index + 1] ?? '') ? 'label' : 'body'}
            tone="secondary"
            selectable
          >
            {line}
          </Text>
        ),
      )}
    </Column>
  );
}

export function RoleDescription({ role }: { role: Schemas['RoleDetailResponse'] }) {
  const closing = role.closesAt ? `Closing date ${formatDate(role.closesAt)}` : 'No closing date given';
  const paragraphs = (role.description || 'The full description is in the original advert.').split('\n\n');
  return (
    <>
      <SectionHeading title="About the role" />
      <Text variant="caption" tone="muted">
        Posted {formatDate(role.postedAt)} · {closing}
      </Text>
      {paragraphs.map((paragraph, index) => (
        <Paragraph key={index} lines={paragraph.split('\n')} />
      ))}
      <Button
        variant="link"
        icon="open-outline"
        label="View the original advert"
        onPress={() => openBrowserAsync(role.url)}
      />
    </>
  );
}
