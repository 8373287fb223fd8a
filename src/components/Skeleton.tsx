import type { ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';

import { radii, spacing } from '../theme/layout';
import { createThemedStyles } from '../theme/useTheme';

import { ListGroup } from './ListGroup';

interface SkeletonBlockProps {
  height: number;
  width?: DimensionValue;
  radius?: number;
}

export function SkeletonBlock({
  height,
  width = '100%',
  radius = radii.card,
}: SkeletonBlockProps): ReactNode {
  return <View style={[useStyles().block, { height, width, borderRadius: radius }]} />;
}

/** Wraps SkeletonBlocks, and announces them as one loading indicator. */
export function Skeleton({ children }: { children: ReactNode }): ReactNode {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={useStyles().skeleton}>
      {children}
    </View>
  );
}

export function ListSkeleton({ rowCount = 5 }: { rowCount?: number }): ReactNode {
  const styles = useStyles();
  return (
    <Skeleton>
      <ListGroup>
        {Array.from({ length: rowCount }, (_value, index) => (
          <View key={index} style={styles.row}>
            <SkeletonBlock width={40} height={40} radius={radii.pill} />
            <View style={styles.texts}>
              <SkeletonBlock width="55%" height={14} />
              <SkeletonBlock width="35%" height={10} />
            </View>
          </View>
        ))}
      </ListGroup>
    </Skeleton>
  );
}

const useStyles = createThemedStyles((colors) => ({
  skeleton: { gap: spacing.md },
  block: { backgroundColor: colors.surfaceRaised },
  row: { height: 61, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: spacing.sm },
}));
