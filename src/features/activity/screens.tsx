import type { ActivityFilter } from '@floorcall/domain/activity/types';
import type { CalendarDate } from '@floorcall/domain/time/types';
import type { ReactNode } from 'react';

import { SHEET_OPTIONS, Stack } from '../../navigation/stack';

import { ActivityExportSheet } from './ActivityExportSheet';
import { ActivityFilterSheet } from './ActivityFilterSheet';
import { ActivityLogScreen } from './ActivityLogScreen';
import type { FilterChoices, FilterField } from './filterChoices';

export type ActivityRouteParams = {
  ActivityLog: FilterChoices;
  /** Returns to the log with `choices`, changed in `field`. */
  ActivityFilter: { field: FilterField; choices: FilterChoices };
  ActivityExport: { filter: ActivityFilter; businessDate?: CalendarDate };
};

export function renderActivityScreens(): ReactNode {
  return (
    <>
      <Stack.Screen name="ActivityLog" component={ActivityLogScreen} />
      <Stack.Screen name="ActivityFilter" component={ActivityFilterSheet} options={SHEET_OPTIONS} />
      <Stack.Screen name="ActivityExport" component={ActivityExportSheet} options={SHEET_OPTIONS} />
    </>
  );
}
