import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';

import { MOTION_DURATION_MS } from '../theme/layout';

import type { RouteParams } from './routes';

export const Stack = createNativeStackNavigator<RouteParams>();

/** For a route whose component is a Sheet. Leave a sheet for a full screen with `replace`. */
export const SHEET_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'transparentModal',
  animation: 'fade',
  animationDuration: MOTION_DURATION_MS,
  contentStyle: { backgroundColor: 'transparent' },
};

/** What the user's role allows in the current venue. */
export interface VenueAccess {
  isDealer: boolean;
  canOperateFloor: boolean;
  canManageVenue: boolean;
}
