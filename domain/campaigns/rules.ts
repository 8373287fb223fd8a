import { getInstant, serializeSchedule } from '../engage/schedule';
import type { Schedule } from '../engage/types';
import { formatCount } from '../text/format';
import { addCalendarDays, getCalendarDate } from '../time/calendar';
import type { EpochMs } from '../time/types';

import type { CampaignFields } from './api';
import type { Campaign, CampaignRule } from './types';

export const MAX_MIN_VISITS = 999;
export const MAX_WINDOW_DAYS = 366;
export const DEFAULT_CAMPAIGN_RULE: CampaignRule = { minVisits: 3, windowDays: 30 };

const DEFAULT_DURATION_DAYS = 14;

/** From the start of today, for two weeks. */
export function getDefaultCampaignSchedule(timeZone: string, now: EpochMs): Schedule {
  const today = getCalendarDate(now, timeZone);
  const endDate = addCalendarDays(today, DEFAULT_DURATION_DAYS);
  return {
    startsAt: getInstant({ date: today, time: '00:00' }, timeZone),
    endsAt: getInstant({ date: endDate, time: '23:59' }, timeZone),
  };
}

export function getCampaignFields(campaign: Campaign): CampaignFields {
  const { title, message, rule } = campaign;
  return { title, message, rule, ...serializeSchedule(campaign) };
}

/** `3+ visits in 30 days` */
export function formatCampaignRule({ minVisits, windowDays }: CampaignRule): string {
  return `${minVisits}+ visits in ${formatCount(windowDays, 'day')}`;
}
