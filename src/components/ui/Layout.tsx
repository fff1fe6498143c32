import { View, type FlexStyle, type ViewProps } from 'react-native';

import { spacing } from '@/constants/theme';

const GAPS = { ...spacing, none: 0 };

export type LayoutProps = ViewProps & {
  gap?: keyof typeof GAPS;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the free space of its parent. */
  isFlexible?: boolean;
};

type RowProps = LayoutProps & {
  isWrapping?: boolean;
  /** The gap between wrapped lines, when it differs from `gap`. */
  lineGap?: keyof typeof GAPS;
};

export function Column({ gap = 'md', align, justify, isFlexible, style, ...props }: LayoutProps) {
  const layout: FlexStyle = {
    gap: GAPS[gap],
    alignItems: align,
    justifyContent: justify,
  };
  return <View style={[layout, isFlexible && { flex: 1 }, style]} {...props} />;
}

export function Row({ align = 'center', isWrapping, lineGap, style, ...props }: RowProps) {
  const layout: FlexStyle = { flexDirection: 'row', flexWrap: isWrapping ? 'wrap' : 'nowrap' };
  return <Column align={align} style={[layout, lineGap && { rowGap: GAPS[lineGap] }, style]} {...props} />;
}
