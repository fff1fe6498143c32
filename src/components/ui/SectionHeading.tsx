import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';

import { Row } from './Layout';
import { Text } from './Text';

export function SectionHeading({ title, trailing }: { title: string; trailing?: ReactNode }) {
  return (
    <Row isWrapping lineGap="none" style={styles.row}>
      <Text variant="subheading" role="heading" aria-level={2} style={styles.title}>
        {title}
      </Text>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  // Adds to the screen's row gap to make up the gap between sections.
  row: { marginTop: spacing.section - spacing.md },
  title: { flexGrow: 1, flexShrink: 1 },
});
