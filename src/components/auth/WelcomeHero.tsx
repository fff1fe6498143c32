import { Image, StyleSheet } from 'react-native';

import { IconDisc } from '@/components/ui/IconDisc';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';

const FEATURES = [
  {
    icon: 'document-text',
    tone: 'accent',
    title: 'Score your CV',
    detail: 'See what screening software sees',
  },
  { icon: 'mic', tone: 'pink', title: 'Practise for real', detail: 'Interviews and aptitude tests' },
  {
    icon: 'shield-checkmark',
    tone: 'green',
    title: 'Find visa sponsors',
    detail: 'Checked against the UK register',
  },
] as const;

export function WelcomeHero() {
  return (
    <Column align="center" justify="space-evenly" gap="section" style={styles.hero}>
      <Column align="center" gap="sm">
        <Image source={require('../../../assets/logo.png')} alt="" style={styles.logo} />
        <Text variant="display" role="heading">
          Gradlane
        </Text>
        <Text tone="muted" isCentered style={styles.tagline}>
          A few minutes a day, from first CV to graduate offer.
        </Text>
      </Column>
      <Column gap="section" style={styles.features}>
        {FEATURES.map(({ icon, tone, title, detail }) => (
          <Row key={title}>
            <IconDisc icon={icon} tone={tone} />
            <Column gap="none" style={styles.featureText}>
              <Text variant="label">{title}</Text>
              <Text variant="small" tone="muted">
                {detail}
              </Text>
            </Column>
          </Row>
        ))}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, paddingTop: spacing.section },
  logo: { width: 96, height: 96, marginBottom: spacing.sm },
  tagline: { maxWidth: 270 },
  features: { maxWidth: '100%' },
  featureText: { flexShrink: 1 },
});
