import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../theme/layout';
import { createThemedStyles } from '../theme/useTheme';

import { OfflineBanner } from './OfflineBanner';

export interface ScreenProps {
  header?: ReactNode;
  children: ReactNode;
  /** Stays under the content, clear of the home indicator. */
  footer?: ReactNode;
  /** Uses a tablet's whole width. */
  isWide?: boolean;
}

/** Safe areas, margins and the offline banner. Its content scrolls through ScreenScrollView or a list. */
export function Screen({ header, children, footer, isWide }: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  return (
    <View
      style={[
        styles.screen,
        {
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
          paddingBottom: bottomInset,
        },
      ]}
    >
      <View style={[styles.column, !isWide && styles.narrowColumn]}>
        {header}
        <OfflineBanner />
        <View style={styles.content}>{children}</View>
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </View>
  );
}

/** Styles for a scroll view or list that runs to the screen's edges and keeps the margins inside. */
export const scrollStyles = StyleSheet.create({
  view: { flex: 1, marginHorizontal: -spacing.lg },
  listContent: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
    gap: spacing.md,
  },
});

export function ScreenScrollView({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      style={scrollStyles.view}
      contentContainerStyle={scrollStyles.content}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, alignItems: 'center', backgroundColor: colors.background },
  column: {
    flex: 1,
    width: '100%',
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    gap: spacing.md,
  },
  narrowColumn: { maxWidth: sizes.contentWidth },
  content: { flex: 1, gap: spacing.md },
  footer: { gap: spacing.sm, paddingBottom: spacing.md },
}));
