import Ionicons from '@expo/vector-icons/Ionicons';

import { tones, type Tone } from '@/constants/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

type IconProps = { name: IconName; size?: number; tone?: Tone };

/** A decorative icon. The control that contains it carries the accessible label. */
export function Icon({ name, size = 20, tone = 'primary' }: IconProps) {
  return <Ionicons name={name} size={size} color={tones[tone]} aria-hidden />;
}
