import {
  calendarDateSchema,
  createEnumSchema,
  createIntegerSchema,
  createObjectSchema,
  createTextSchema,
  idSchema,
  organizationInputSchema,
  venueInputSchema,
} from '../validation/fields';

import { MAX_RANGE_DAY_COUNT } from './periods';
import {
  REPORTS,
  type AttendanceRegister,
  type CsvFile,
  type Insights,
  type OrganizationInsights,
} from './types';

export const MAX_REASON_LENGTH = 200;

export const epochMsSchema = createIntegerSchema(0, Date.UTC(3000, 0));

export const businessDateSchema = calendarDateSchema.matches(
  /^2/,
  'Choose a date from 2000 to 2999.',
);

/** The fields of a Period. `resolvePeriod` checks them against each other. */
export const periodShape = {
  dayCount: createIntegerSchema(1, MAX_RANGE_DAY_COUNT).optional(),
  startDate: businessDateSchema,
  endDate: businessDateSchema,
};

export const reasonFieldsSchema = createObjectSchema({
  reason: createTextSchema(MAX_REASON_LENGTH).required('Enter a reason.'),
});

const amendmentInputSchema = venueInputSchema
  .shape({ attendanceId: idSchema })
  .concat(reasonFieldsSchema);

export const insightCommandSchemas = {
  correctAttendance: amendmentInputSchema.shape({
    checkInAt: epochMsSchema,
    checkOutAt: epochMsSchema.nullable(),
  }),
  voidAttendance: amendmentInputSchema,
};

export const insightQuerySchemas = {
  getInsights: venueInputSchema.shape(periodShape),
  getOrganizationInsights: organizationInputSchema.shape(periodShape),
  getAttendanceRegister: venueInputSchema.shape({ businessDate: businessDateSchema }),
  exportReport: venueInputSchema.shape({
    report: createEnumSchema(REPORTS, 'Choose a report.'),
    ...periodShape,
  }),
};

export interface InsightQueryResults {
  getInsights: Insights;
  getOrganizationInsights: OrganizationInsights;
  getAttendanceRegister: AttendanceRegister;
  exportReport: CsvFile;
}
