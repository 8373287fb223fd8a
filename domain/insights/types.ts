import type { CalendarDate } from '../time/types';

/** One finished business day. Its id is `businessDate`. */
export interface DailyStats {
  id: string;
  venueId: string;
  businessDate: CalendarDate;
}
