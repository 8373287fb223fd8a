import type { ReactNode } from 'react';

import { Text, type TextProps } from '../../components/Text';

/** One line on the lobby board. Its size follows the screen, not the system's text size. */
export function DisplayText({ size, style, ...props }: TextProps & { size: number }): ReactNode {
  return (
    <Text
      {...props}
      allowFontScaling={false}
      numberOfLines={1}
      style={[{ fontSize: size, lineHeight: size * 1.3 }, style]}
    />
  );
}
