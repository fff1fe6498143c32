import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Tone } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

type IconLineProps = { icon: IconName; tone: Tone; children: ReactNode };

/** A sentence led by an icon, such as a strength, an improvement or a warning. */
export function IconLine({ icon, tone, children }: IconLineProps) {
  return (
    <Row gap="sm" align="flex-start">
      <Icon name={icon} tone={tone} size={18} isInline />
      <Text variant="small" style={styles.text}>
        {children}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
