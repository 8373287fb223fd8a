import { businessDateSchema, epochMsSchema, periodShape } from '../insights/api';
import type { CsvFile } from '../insights/types';
import {
  createEnumSchema,
  createIntegerSchema,
  createObjectSchema,
  idSchema,
  venueInputSchema,
} from '../validation/fields';

import { ACTIVITY_KINDS } from './rules';
import type { ActivityPage, StaffName } from './types';

const filteredInputSchema = venueInputSchema.shape({
  kind: createEnumSchema(ACTIVITY_KINDS, 'Choose a kind of activity.').optional(),
  actorUserId: idSchema.optional(),
  guestId: idSchema.optional(),
  tableId: idSchema.optional(),
});

export const activityQuerySchemas = {
  getActivityLog: filteredInputSchema.shape({
    businessDate: businessDateSchema,
    cursor: createObjectSchema({ at: epochMsSchema, id: idSchema })
      .nullable()
      .optional()
      .default(undefined),
    pageSize: createIntegerSchema(1, 100).optional(),
  }),
  getActivityStaff: venueInputSchema,
  exportActivityLog: filteredInputSchema.shape(periodShape),
};

export interface ActivityQueryResults {
  getActivityLog: ActivityPage;
  getActivityStaff: { staff: StaffName[] };
  exportActivityLog: CsvFile;
}
