import { CompanyAvatar } from './CompanyAvatar';
import { Column, Row } from './Layout';
import { Text } from './Text';

type CompanyHeadingProps = { company: string; title: string; subtitle: string };

/** The heading of a role, an application or a sponsor. */
export function CompanyHeading({ company, title, subtitle }: CompanyHeadingProps) {
  return (
    <Row>
      <CompanyAvatar name={company} />
      <Column gap="none" isFlexible>
        <Text variant="heading" role="heading">
          {title}
        </Text>
        <Text variant="small" tone="muted">
          {subtitle}
        </Text>
      </Column>
    </Row>
  );
}
