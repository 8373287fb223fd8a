import { getGuestName, getStaffName } from '@floorcall/domain/activity/names';
import {
  computeSeatedAverages,
  rankGuests,
  selectDays,
  summarizeDealers,
  summarizeRange,
  summarizeRequests,
  summarizeTables,
} from '@floorcall/domain/insights/summaries';

import { loadDirectory } from '../activity/activityReads';
import type { VenueQuery } from '../pipeline/definitions';

import { loadComparedDays } from './dayReads';

const FREQUENT_GUEST_COUNT = 10;

export const getInsights: VenueQuery<'getInsights'> = {
  permission: 'manageVenue',
  async execute(context, period) {
    const { today, range, history } = await loadComparedDays(context, period);
    const days = selectDays(history, range);
    const dealers = summarizeDealers(days);
    const guests = rankGuests(days, FREQUENT_GUEST_COUNT);
    const directory = await loadDirectory(context, {
      userIds: dealers.map((dealer) => dealer.userId),
      guestIds: guests.map((guest) => guest.guestId),
    });
    return {
      ...summarizeRange(history, range),
      today,
      tables: summarizeTables(days),
      requests: summarizeRequests(days),
      seatedAverages: computeSeatedAverages(days),
      dealers: dealers.map((dealer) => ({
        ...dealer,
        name: getStaffName(directory, dealer.userId),
      })),
      frequentGuests: guests.map((guest) => ({
        ...guest,
        name: getGuestName(directory, guest.guestId),
      })),
    };
  },
};
