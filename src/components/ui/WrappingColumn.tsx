import { useFontScale } from '@/hooks/useFontScale';

import { Column, type LayoutProps } from './Layout';

type WrappingColumnProps = LayoutProps & {
  /** The width that its text needs at the default text size. It grows with the text. */
  minWidth: number;
};

/** Takes the free space of a wrapping Row, or a line of its own when less than `minWidth` is free. */
export function WrappingColumn({ minWidth, style, ...props }: WrappingColumnProps) {
  const fontScale = useFontScale();
  return (
    <Column style={[{ flexGrow: 1, flexShrink: 1, flexBasis: minWidth * fontScale }, style]} {...props} />
  );
}
