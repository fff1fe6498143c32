import { StyleSheet, View } from 'react-native';

import { getToneFill, radii, spacing, tones, type Tone } from '@/constants/theme';

import type { IconName } from './Icon';
import { IconLine } from './IconLine';

type BannerProps = { message: string; tone?: Tone; icon?: IconName };

export function Banner({ message, tone = 'gold', icon = 'alert-circle' }: BannerProps) {
  return (
    <View
      role="alert"
      style={[styles.banner, { backgroundColor: getToneFill(tone), borderColor: `${tones[tone]}66` }]}
    >
      <IconLine icon={icon} tone={tone}>
        {message}
      </IconLine>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { padding: spacing.md, borderRadius: radii.card, borderWidth: 1 },
});
