import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { ColorName } from '../theme/colors';
import { spacing } from '../theme/layout';
import { useColors } from '../theme/useTheme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  titleColor?: ColorName;
  /** Text, which may hold nested Text for a colored part. */
  subtitle?: ReactNode;
  /** An Avatar or an IconTile. */
  leading?: ReactNode;
  /** Information inside the tappable area, such as a Badge. */
  trailing?: ReactNode;
  /** Controls beside the tappable area, such as a Button. They replace the chevron. */
  action?: ReactNode;
  onPress?: () => unknown;
  /** Makes the row a radio button, or a checkbox with `isMultiSelect`. */
  isSelected?: boolean;
  isMultiSelect?: boolean;
  hasChevron?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
}

function RowIndicator({
  isLoading,
  isSelected,
  onPress,
  action,
  hasChevron = !action,
}: ListRowProps): ReactNode {
  const colors = useColors();
  if (isLoading) return <ActivityIndicator aria-hidden color={colors.textSecondary} />;
  if (isSelected === true) return <Icon name="checkmark-circle" size={24} color="accent" />;
  if (isSelected === false) return <Icon name="ellipse-outline" size={24} color="textSecondary" />;
  return onPress && hasChevron && <Icon name="chevron-forward" size={18} color="textSecondary" />;
}

export function ListRow(props: ListRowProps): ReactNode {
  const { title, titleColor, subtitle, leading, trailing, action, onPress, isSelected } = props;
  const selectionRole = props.isMultiSelect ? 'checkbox' : 'radio';
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <Text variant="headline" color={titleColor} numberOfLines={2}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textSecondary" numberOfLines={3}>
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
      <RowIndicator {...props} />
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          role={isSelected === undefined ? 'button' : selectionRole}
          aria-checked={isSelected}
          aria-label={props.accessibilityLabel}
          isDisabled={props.isDisabled}
          onPress={props.isLoading ? undefined : onPress}
          style={styles.content}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  content: {
    flex: 1,
    minHeight: 61,
    paddingVertical: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  texts: { flex: 1 },
});
