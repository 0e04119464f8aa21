import type { ReactNode } from 'react';

import { Text, type Size, type TextProps } from '../../../components';
import { fitFontSize, LINE_HEIGHT_RATIO } from './fitFontSize';

interface FittedNameProps extends Omit<TextProps, 'children'> {
  name: string;
  box: Size;
  maxFontSize: number;
}

/** A whole name, as large as `box` allows. It is already large, so it ignores the text size. */
export function FittedName({
  name,
  box,
  maxFontSize,
  style,
  ...props
}: FittedNameProps): ReactNode {
  const fontSize = fitFontSize(name, box, maxFontSize);
  return (
    <Text
      variant="hero"
      centered
      allowFontScaling={false}
      {...props}
      style={[{ width: box.width, fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO }, style]}
    >
      {name}
    </Text>
  );
}
