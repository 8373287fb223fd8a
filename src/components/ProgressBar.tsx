import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '../theme/colors';
import { radii } from '../theme/layout';
import { createThemedStyles, useColors } from '../theme/useTheme';

/** Decorative: text beside it gives the figure. `ratio` runs from 0 to 1. */
export function ProgressBar({
  ratio,
  tone = 'success',
}: {
  ratio: number;
  tone?: Tone;
}): ReactNode {
  const styles = useStyles();
  const percent = Math.min(100, Math.max(0, ratio * 100));
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: useColors()[tone] }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    height: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceRaised,
    overflow: 'hidden',
  },
  fill: { height: '100%', borderRadius: radii.pill },
}));
