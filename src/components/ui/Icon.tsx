import Ionicons from '@expo/vector-icons/Ionicons';

import { MAX_GRAPHIC_SCALE, tones, type Tone } from '@/constants/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

type IconProps = {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** Grows with the text beside it. */
  isInline?: boolean;
};

/** A decorative icon. The control that contains it carries the accessible label. */
export function Icon({ name, size = 20, tone = 'primary', isInline = false }: IconProps) {
  return (
    <Ionicons
      name={name}
      size={size}
      color={tones[tone]}
      allowFontScaling={isInline}
      maxFontSizeMultiplier={MAX_GRAPHIC_SCALE}
      aria-hidden
    />
  );
}
