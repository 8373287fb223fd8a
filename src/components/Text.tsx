import { createContext, useContext, type ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '../theme/colors';
import { MAX_FONT_SCALE, typography, type TextVariant } from '../theme/typography';
import { useColors } from '../theme/useTheme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** Equal-width digits, for timers and counts. */
  isTabular?: boolean;
}

const IsNestedContext = createContext(false);

export function Text({
  variant = 'body',
  color = 'textPrimary',
  isCentered,
  isTabular,
  style,
  children,
  ...props
}: TextProps): ReactNode {
  const colors = useColors();
  const isNested = useContext(IsNestedContext);
  // Android applies a nested text's line height to the whole line, which clips larger text beside
  // it. And a line height does not shrink with its font, so iOS can find no size that fits.
  const omitsLineHeight = isNested || props.adjustsFontSizeToFit;
  return (
    <NativeText
      maxFontSizeMultiplier={isNested ? undefined : MAX_FONT_SCALE}
      // A native text ignores `aria-live`.
      accessibilityLiveRegion={props['aria-live'] === 'polite' ? 'polite' : undefined}
      {...props}
      style={[
        typography[variant],
        { color: colors[color] },
        // By default a right-to-left name would align to the far edge, away from its row.
        !isNested && { textAlign: isCentered ? 'center' : 'left' },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
        omitsLineHeight && { lineHeight: undefined },
      ]}
    >
      {typeof children === 'string' ? (
        children
      ) : (
        <IsNestedContext value>{children}</IsNestedContext>
      )}
    </NativeText>
  );
}
