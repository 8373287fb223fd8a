import { splitIntoChunks } from '@floorcall/domain/arrays/splitIntoChunks';
import { resolvePeriod } from '@floorcall/domain/insights/periods';
import { mergeSummaries, summarizeRange } from '@floorcall/domain/insights/summaries';
import type { InsightsSummary, Period } from '@floorcall/domain/insights/types';
import { coversVenue } from '@floorcall/domain/memberships/permissions';
import { compareNaturally } from '@floorcall/domain/text/format';
import { getBusinessDate } from '@floorcall/domain/time/calendar';
import type { Venue } from '@floorcall/domain/venues/types';

import { scopeToVenue, type Context } from '../pipeline/context';
import type { OrganizationQuery } from '../pipeline/definitions';

import { loadComparedDays } from './dayReads';

/** Bounds how many venues' days are in memory at once. */
const CONCURRENT_VENUE_COUNT = 10;

interface VenueSummaryResult {
  venue: Venue;
  summary: InsightsSummary;
}

async function summarizeVenue(
  context: Context,
  venue: Venue,
  period: Period,
): Promise<VenueSummaryResult> {
  const { range, history } = await loadComparedDays(scopeToVenue(context, venue), period);
  return { venue, summary: summarizeRange(history, range) };
}

/** With `dayCount`, each venue counts back from its own current business day. */
export const getOrganizationInsights: OrganizationQuery<'getOrganizationInsights'> = {
  permission: 'viewInsights',
  async execute(context, { organizationId, ...period }) {
    const { membership, now, reader, rootRefs } = context;
    const venues = (
      await reader.query(rootRefs.venues.where('organizationId', '==', organizationId))
    )
      .filter((venue) => coversVenue(membership, venue))
      .sort((first, second) => compareNaturally(first.name, second.name));
    if (venues.length === 0)
      return {
        ...summarizeRange([], resolvePeriod(period, getBusinessDate(now, 'UTC'))),
        venues: [],
      };

    const results: VenueSummaryResult[] = [];
    for (const batch of splitIntoChunks(venues, CONCURRENT_VENUE_COUNT)) {
      results.push(
        ...(await Promise.all(batch.map((venue) => summarizeVenue(context, venue, period)))),
      );
    }
    return {
      ...results.map(({ summary }) => summary).reduce(mergeSummaries),
      venues: results.map(({ venue, summary }) => ({
        venueId: venue.id,
        name: venue.name,
        totals: summary.totals,
      })),
    };
  },
};
