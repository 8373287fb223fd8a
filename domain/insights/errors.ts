import type { ErrorMessages } from '../errors/types';
import { formatNumber } from '../text/format';

export const insightErrorMessages = {
  periodIncomplete: 'Choose a first and a last day.',
  rangeReversed: 'The last day is before the first. Change one of the dates.',
  rangeTooLong: ({ dayCount, limit }) =>
    `That’s ${formatNumber(Number(dayCount))} days. Choose ${limit} days or fewer.`,
  exportTooLarge: ({ limit }) =>
    `An export holds up to ${formatNumber(Number(limit))} rows. Choose fewer days.`,
  attendanceNotFound: 'That record no longer exists. Go back to the register.',
  attendanceVoided:
    'This record has been voided, so it can’t be corrected. Go back to the register.',
  checkOutBeforeCheckIn: 'The check-out is before the check-in. Check the dates and times.',
  checkOutRequired: 'This visit is over. Enter when the guest left.',
  visitInFuture: 'That time hasn’t come yet. Check the date.',
  visitBeforeVenue: 'That’s before this venue’s first day. Check the date.',
  visitsOverlap: ({ checkInTime }) =>
    `That overlaps this guest’s visit of ${checkInTime}. Change the times, or void one of the two.`,
  checkInInUse: ({ firstName }) => `${firstName} is still seated or waiting. Check them out first.`,
} satisfies ErrorMessages;
