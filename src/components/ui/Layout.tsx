import { View, type FlexStyle, type ViewProps } from 'react-native';

import { spacing } from '@/constants/theme';

export type LayoutProps = ViewProps & {
  gap?: keyof typeof spacing | 'none';
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the free space of its parent. */
  isFlexible?: boolean;
};

export function Column({ gap = 'md', align, justify, isFlexible, style, ...props }: LayoutProps) {
  const layout: FlexStyle = {
    gap: gap === 'none' ? 0 : spacing[gap],
    alignItems: align,
    justifyContent: justify,
  };
  return <View style={[layout, isFlexible && { flex: 1 }, style]} {...props} />;
}

export function Row({
  align = 'center',
  isWrapping,
  style,
  ...props
}: LayoutProps & { isWrapping?: boolean }) {
  const layout: FlexStyle = { flexDirection: 'row', flexWrap: isWrapping ? 'wrap' : 'nowrap' };
  return <Column align={align} style={[layout, style]} {...props} />;
}
