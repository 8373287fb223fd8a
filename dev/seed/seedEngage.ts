import { getInstant, serializeSchedule } from '@floorcall/domain/engage/schedule';
import type { ScheduleInput } from '@floorcall/domain/engage/types';
import { addCalendarDays, getBusinessDate } from '@floorcall/domain/time/calendar';
import { DAY_MS } from '@floorcall/domain/time/types';

import type { Evening } from './evening';

/** Days from tonight, and a time on the venue's clock. */
type RelativeTime = [dayOffset: number, time: string];

interface SamplePublication {
  title: string;
  text: string;
  start: RelativeTime;
  end: RelativeTime;
  isDraft?: boolean;
}

/** Early enough that the past events and campaigns had not ended when they were published. */
const PUBLISHED_DAYS_AGO = 30;

const EVENTS: (SamplePublication & { isCancelled?: boolean })[] = [
  {
    title: 'Deepstack tournament',
    text: 'No-limit Hold’em with 30,000 starting chips and 20-minute levels. Register at the desk until the end of level 6.',
    start: [2, '19:00'],
    end: [2, '23:30'],
  },
  {
    title: 'Learn Omaha night',
    text: 'An hour of lessons with our dealers, then a friendly practice table. No experience needed.',
    start: [4, '18:00'],
    end: [4, '21:00'],
  },
  {
    title: 'Stud revival',
    text: 'Seven-card stud returns for one evening.',
    start: [6, '19:00'],
    end: [6, '23:00'],
    isCancelled: true,
  },
  {
    title: 'Harbor Series',
    text: 'Three days, five tournaments and one trophy.',
    start: [20, '12:00'],
    end: [22, '23:00'],
    isDraft: true,
  },
  {
    title: 'Heads-up challenge',
    text: 'Sixteen players, one bracket.',
    start: [-8, '18:00'],
    end: [-8, '23:00'],
  },
];

const CAMPAIGNS: (SamplePublication & { minVisits: number; windowDays: number })[] = [
  {
    title: 'Dinner on the house',
    text: 'You’ve been with us all month. Show this at the desk and dinner is on us.',
    start: [-3, '00:00'],
    end: [11, '23:59'],
    minVisits: 8,
    windowDays: 30,
  },
  {
    title: 'Regulars’ night',
    text: 'Thanks for playing with us. Join us Thursday for first pick of seats.',
    start: [4, '00:00'],
    end: [21, '23:59'],
    minVisits: 3,
    windowDays: 30,
    isDraft: true,
  },
  {
    title: 'Welcome back',
    text: 'It was good to see you this week. Our new chairs are in: come and try them.',
    start: [-28, '00:00'],
    end: [-14, '23:59'],
    minVisits: 1,
    windowDays: 7,
  },
];

function getScheduleInput(evening: Evening, { start, end }: SamplePublication): ScheduleInput {
  const { timeZone } = evening.northRoom;
  const tonight = getBusinessDate(evening.now, timeZone);
  function resolveTime([dayOffset, time]: RelativeTime): number {
    return getInstant({ date: addCalendarDays(tonight, dayOffset), time }, timeZone);
  }

  return serializeSchedule({ startsAt: resolveTime(start), endsAt: resolveTime(end) });
}

export async function seedEngage(evening: Evening): Promise<void> {
  const { backend, now } = evening;
  const { manager } = evening.accounts;
  const { venueId } = evening.northRoom;
  const publishedAt = now - PUBLISHED_DAYS_AGO * DAY_MS;
  backend.setTime(publishedAt);

  for (const event of EVENTS) {
    const { eventId } = await manager.executeCommand('createEvent', {
      venueId,
      title: event.title,
      description: event.text,
      ...getScheduleInput(evening, event),
      shouldPublish: !event.isDraft,
    });
    if (event.isCancelled) await manager.executeCommand('cancelEvent', { venueId, eventId });
  }

  for (const campaign of CAMPAIGNS) {
    const schedule = getScheduleInput(evening, campaign);
    const { campaignId } = await manager.executeCommand('createCampaign', {
      venueId,
      title: campaign.title,
      message: campaign.text,
      rule: { minVisits: campaign.minVisits, windowDays: campaign.windowDays },
      ...schedule,
      shouldPublish: !campaign.isDraft,
    });
    const endsAt = Date.parse(schedule.endsAt);
    if (endsAt < now) {
      backend.setTime(endsAt - 1);
      await manager.executeCommand('endCampaign', { venueId, campaignId });
      backend.setTime(publishedAt);
    }
  }
}
