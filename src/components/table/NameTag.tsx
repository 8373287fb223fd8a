import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '../../theme/colors';
import { createThemedStyles } from '../../theme/useTheme';
import { Text } from '../Text';

/** The map has no room for larger text; each marker's spoken label says the same. */
const MAX_TAG_FONT_SCALE = 1.1;

interface NameTagProps {
  children: ReactNode;
  /** Lets the tag extend past its marker, for more than a first name. */
  isWide?: boolean;
}

/** The label under a marker on the seat map. */
export function NameTag({ children, isWide }: NameTagProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.nameTag, isWide && styles.wideTag]}>{children}</View>;
}

export function TagText({ children, color }: { children: ReactNode; color?: Tone }): ReactNode {
  return (
    <Text
      variant="badge"
      color={color}
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_TAG_FONT_SCALE}
      style={useStyles().text}
    >
      {children}
    </Text>
  );
}

const useStyles = createThemedStyles((colors) => ({
  nameTag: {
    maxWidth: '100%',
    marginTop: -5,
    paddingHorizontal: 6,
    paddingVertical: 2,
    flexDirection: 'row',
    gap: 3,
    borderRadius: 8,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  wideTag: { maxWidth: '125%', marginHorizontal: -8 },
  text: { flexShrink: 1 },
}));
