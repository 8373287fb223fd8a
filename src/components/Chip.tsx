import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { radii, sizes, spacing } from '../theme/layout';
import { createThemedStyles } from '../theme/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => unknown;
  /** Announces a checkbox instead of a radio button. */
  isMultiSelect?: boolean;
  icon?: IconName;
}

export function Chip({ label, isSelected, onPress, isMultiSelect, icon }: ChipProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'background' : 'textSecondary';
  return (
    <Touchable
      role={isMultiSelect ? 'checkbox' : 'radio'}
      aria-checked={isSelected}
      aria-label={label}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={15} color={color} />}
        <Text variant="captionStrong" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** Scrolls sideways to the screen's edges, or wraps onto more lines with `isWrapped`. */
export function ChipRow({
  children,
  isWrapped,
}: {
  children: ReactNode;
  isWrapped?: boolean;
}): ReactNode {
  const styles = useStyles();
  if (isWrapped) return <View style={styles.wrappedRow}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.scrollContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { flexShrink: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
  chip: {
    minHeight: 36,
    minWidth: sizes.touchTarget,
    paddingHorizontal: 14,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selected: { backgroundColor: colors.textPrimary, borderColor: colors.textPrimary },
  label: { flexShrink: 1, fontSize: 14 },
  wrappedRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  scrollView: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.lg,
    marginVertical: -spacing.xs,
  },
  scrollContent: { paddingHorizontal: spacing.lg, gap: spacing.sm },
}));
