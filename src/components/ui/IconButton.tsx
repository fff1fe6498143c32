import { StyleSheet } from 'react-native';

import { getToneFill, radii, sizes, type Tone } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type IconButtonProps = {
  icon: IconName;
  label: string;
  onPress: () => void;
  tone?: Tone;
  isFilled?: boolean;
};

export function IconButton({ icon, label, onPress, tone = 'primary', isFilled }: IconButtonProps) {
  return (
    <Touchable
      label={label}
      onPress={onPress}
      style={[styles.button, isFilled && { backgroundColor: getToneFill(tone) }]}
    >
      <Icon name={icon} tone={tone} size={isFilled ? 22 : 24} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
