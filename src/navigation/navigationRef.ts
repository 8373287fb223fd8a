import { createNavigationContainerRef } from '@react-navigation/native';

import type { RouteParams } from './routes';

/** Reaches the navigator from outside React. */
export const navigationRef = createNavigationContainerRef<RouteParams>();
