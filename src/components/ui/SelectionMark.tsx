import type { Tone } from '@/constants/theme';

import { Icon } from './Icon';

type SelectionMarkProps = { isSelected: boolean; tone?: Tone };

export function SelectionMark({ isSelected, tone = 'accent' }: SelectionMarkProps) {
  return (
    <Icon
      name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
      tone={isSelected ? tone : 'muted'}
      size={28}
    />
  );
}
