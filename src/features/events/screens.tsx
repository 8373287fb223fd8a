import type { EventFields } from '@floorcall/domain/events/api';
import type { VenueEvent } from '@floorcall/domain/events/types';
import type { ReactNode } from 'react';

import { Stack, type VenueAccess } from '../../navigation/stack';

import { EventEditorScreen } from './EventEditorScreen';

export type EventRouteParams = {
  /** Edits `event`, or starts a new one, from `initialFields` for a duplicate. */
  EventEditor: { event?: VenueEvent; initialFields?: EventFields } | undefined;
};

export function renderEventScreens({ canManageVenue }: VenueAccess): ReactNode {
  return canManageVenue && <Stack.Screen name="EventEditor" component={EventEditorScreen} />;
}
