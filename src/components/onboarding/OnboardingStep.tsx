import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { PageIntro } from '@/components/ui/PageIntro';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { sizes, spacing } from '@/constants/theme';
import { navigateBack } from '@/utils/navigation';

const STEP_COUNT = 3;

type OnboardingStepProps = {
  stepNumber: number;
  title: string;
  message: string;
  footer: ReactNode;
  children: ReactNode;
};

export function OnboardingStep({ stepNumber, title, message, footer, children }: OnboardingStepProps) {
  const progressText = `${stepNumber} of ${STEP_COUNT}`;
  return (
    <Screen
      footer={footer}
      toolbar={
        <Row style={[styles.toolbar, stepNumber > 1 && styles.toolbarWithBack]}>
          {stepNumber > 1 && <IconButton icon="chevron-back" label="Back" onPress={navigateBack} />}
          <Column isFlexible>
            <ProgressBar label={`Question ${progressText}`} fraction={stepNumber / STEP_COUNT} />
          </Column>
          <Text variant="small" tone="muted">
            {progressText}
          </Text>
        </Row>
      }
    >
      <PageIntro title={title} message={message} />
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  toolbar: { minHeight: sizes.touchTarget, marginTop: spacing.md },
  toolbarWithBack: { marginLeft: -spacing.md },
});
