import type { Period, RegisterRecord } from '@floorcall/domain/insights/types';
import type { CalendarDate } from '@floorcall/domain/time/types';
import type { ReactNode } from 'react';

import { SHEET_OPTIONS, Stack, type VenueAccess } from '../../navigation/stack';
import { renderActivityScreens, type ActivityRouteParams } from '../activity/screens';

import { ExportSheet } from './ExportSheet';
import { OrganizationInsightsScreen } from './OrganizationInsightsScreen';
import { AttendanceRecordSheet } from './register/AttendanceRecordSheet';
import { AttendanceRegisterScreen } from './register/AttendanceRegisterScreen';
import { CorrectAttendanceScreen } from './register/CorrectAttendanceScreen';
import { VoidAttendanceSheet } from './register/VoidAttendanceSheet';

export type InsightsRouteParams = ActivityRouteParams & {
  OrganizationInsights: { organizationId: string };
  InsightsExport: { period: Period };
  /** Today without `businessDate`. */
  AttendanceRegister: { businessDate?: CalendarDate };
  AttendanceRecord: { record: RegisterRecord };
  CorrectAttendance: { record: RegisterRecord };
  VoidAttendance: { record: RegisterRecord };
};

export function renderOrganizationInsightsScreens(): ReactNode {
  return <Stack.Screen name="OrganizationInsights" component={OrganizationInsightsScreen} />;
}

export function renderInsightsScreens({ canManageVenue }: VenueAccess): ReactNode {
  return (
    canManageVenue && (
      <>
        <Stack.Screen name="InsightsExport" component={ExportSheet} options={SHEET_OPTIONS} />
        <Stack.Screen name="AttendanceRegister" component={AttendanceRegisterScreen} />
        <Stack.Screen
          name="AttendanceRecord"
          component={AttendanceRecordSheet}
          options={SHEET_OPTIONS}
        />
        <Stack.Screen name="CorrectAttendance" component={CorrectAttendanceScreen} />
        <Stack.Screen
          name="VoidAttendance"
          component={VoidAttendanceSheet}
          options={SHEET_OPTIONS}
        />
        {renderActivityScreens()}
      </>
    )
  );
}
