import { CompanyAvatar } from './CompanyAvatar';
import { Row } from './Layout';
import { Text } from './Text';
import { WrappingColumn } from './WrappingColumn';

// Three lines of the larger type on a phone.
const MAX_LARGE_TITLE_LENGTH = 60;

type CompanyHeadingProps = { company: string; title: string; subtitle: string };

/** The heading of a role, an application or a sponsor. */
export function CompanyHeading({ company, title, subtitle }: CompanyHeadingProps) {
  return (
    <Row isWrapping>
      <CompanyAvatar name={company} />
      <WrappingColumn gap="none" minWidth={200}>
        <Text variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'subheading' : 'heading'} role="heading">
          {title}
        </Text>
        <Text variant="small" tone="muted">
          {subtitle}
        </Text>
      </WrappingColumn>
    </Row>
  );
}
