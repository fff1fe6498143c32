import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing, type Tone } from '@/constants/theme';

import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Column } from './Layout';
import { Text } from './Text';

type EmptyStateProps = {
  title: string;
  message: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon. */
  illustration?: ReactNode;
  /** The action, usually one Button. */
  children?: ReactNode;
};

export function EmptyState({ title, message, icon, tone, illustration, children }: EmptyStateProps) {
  return (
    <Column gap="section" justify="center" style={styles.container}>
      <Column align="center" gap="section">
        {illustration ?? (icon && <IconDisc icon={icon} tone={tone} size={72} />)}
        <Column gap="sm" style={styles.text}>
          <Text variant="heading" role="heading" aria-level={2} isCentered>
            {title}
          </Text>
          <Text tone="muted" isCentered>
            {message}
          </Text>
        </Column>
      </Column>
      {children && <Column>{children}</Column>}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingVertical: spacing.section },
  text: { alignSelf: 'stretch' },
});
