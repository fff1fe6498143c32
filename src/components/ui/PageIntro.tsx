import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';

import { Column } from './Layout';
import { Text } from './Text';

/** The large question or title that opens a form screen. */
export function PageIntro({ title, message }: { title: string; message: string }) {
  return (
    <Column gap="sm" style={styles.intro}>
      <Text variant="title" role="heading">
        {title}
      </Text>
      <Text tone="muted">{message}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({ intro: { marginVertical: spacing.md } });
