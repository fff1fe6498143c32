import { StyleSheet, View } from 'react-native';

import { getToneFill, radii, sizes, type Tone } from '@/constants/theme';

import { Icon, type IconName } from './Icon';

type IconDiscProps = { icon: IconName; tone?: Tone; size?: number };

export function IconDisc({ icon, tone = 'accent', size = sizes.iconDisc }: IconDiscProps) {
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: getToneFill(tone) }]}>
      <Icon name={icon} tone={tone} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: radii.pill, alignItems: 'center', justifyContent: 'center' },
});
