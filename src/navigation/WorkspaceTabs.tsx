import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '../components/Icon';
import { FloorRequestAlerts } from '../features/floorRequests/FloorRequestAlerts';
import { RequestsScreen } from '../features/floorRequests/RequestsScreen';
import { GuestsScreen } from '../features/guests/GuestsScreen';
import { WaitlistScreen } from '../features/waitlist/WaitlistScreen';
import { useFloorStore } from '../stores/floorStore';
import { useHasPermission } from '../stores/sessionStore';
import { fonts } from '../theme/typography';
import { createThemedStyles, useColors } from '../theme/useTheme';

import { FloorTab } from './FloorTab';
import { ManageTab } from './ManageTab';
import type { WorkspaceTabParams } from './routes';

const Tabs = createBottomTabNavigator<WorkspaceTabParams>();

const TAB_BAR_HEIGHT = 56;

function getTabOptions(
  label: string,
  icon: IconName,
  focusedIcon: IconName,
  badgeCount = 0,
): BottomTabNavigationOptions {
  return {
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? focusedIcon : icon}
        size={23}
        color={focused ? 'accent' : 'textSecondary'}
      />
    ),
    tabBarBadge: badgeCount > 0 ? badgeCount : undefined,
    tabBarAccessibilityLabel: badgeCount > 0 ? `${label}, ${badgeCount} new` : label,
  };
}

export function WorkspaceTabs(): ReactNode {
  const colors = useColors();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const canManageVenue = useHasPermission('manageVenue');
  const seatRequestCount = useFloorStore((floor) => floor.seatRequests.size);
  const openRequestCount = useFloorStore(
    (floor) =>
      [...floor.floorRequests.values()].filter((request) => request.status === 'open').length,
  );
  return (
    <>
      <Tabs.Navigator
        screenOptions={{
          headerShown: false,
          tabBarActiveTintColor: colors.accent,
          tabBarInactiveTintColor: colors.textSecondary,
          tabBarLabelPosition: 'below-icon',
          tabBarAllowFontScaling: false,
          tabBarLabelStyle: styles.label,
          tabBarBadgeStyle: styles.badge,
          tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
        }}
      >
        <Tabs.Screen
          name="Floor"
          component={FloorTab}
          options={getTabOptions('Floor', 'grid-outline', 'grid')}
        />
        <Tabs.Screen
          name="Waitlist"
          component={WaitlistScreen}
          options={getTabOptions('Waitlist', 'list-outline', 'list', seatRequestCount)}
        />
        <Tabs.Screen
          name="Guests"
          component={GuestsScreen}
          options={getTabOptions('Guests', 'people-outline', 'people')}
        />
        <Tabs.Screen
          name="Requests"
          component={RequestsScreen}
          options={getTabOptions(
            'Requests',
            'notifications-outline',
            'notifications',
            openRequestCount,
          )}
        />
        {canManageVenue && (
          <Tabs.Screen
            name="Manage"
            component={ManageTab}
            options={getTabOptions('Manage', 'stats-chart-outline', 'stats-chart')}
          />
        )}
      </Tabs.Navigator>
      <FloorRequestAlerts />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  label: { fontFamily: fonts.semiBold, fontSize: 11, lineHeight: 15 },
  badge: {
    fontFamily: fonts.semiBold,
    fontSize: 11,
    color: colors.background,
    backgroundColor: colors.danger,
  },
}));
