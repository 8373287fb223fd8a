import { formatNumber } from '../text/format';
import { MINUTE_MS, SECOND_MS } from '../time/types';

import { getAverageResponseMs, getAverageWaitMs, getOccupancy } from './totals';
import type { InsightsSummary, Totals } from './types';

/** How a figure differs from the previous range's. */
export interface Change {
  /** In whole `unit`s. */
  amount: number;
  unit: 'percent' | 'points' | 'minutes' | 'seconds';
  isImprovement: boolean;
}

const UNIT_SUFFIXES: Record<Change['unit'], string> = {
  percent: '%',
  points: ' pts',
  minutes: ' min',
  seconds: ' s',
};

/** Rounds before it subtracts, so that the change agrees with the two figures as they are shown. */
function subtractAverages(
  { totals, previousTotals }: InsightsSummary,
  getAverage: (totals: Totals) => number | null,
  unitSize: number,
): number | null {
  const average = getAverage(totals);
  const previousAverage = getAverage(previousTotals);
  if (average === null || previousAverage === null) return null;
  return Math.round(average / unitSize) - Math.round(previousAverage / unitSize);
}

export function getOccupancyChange(summary: InsightsSummary): Change | null {
  const amount = subtractAverages(summary, getOccupancy, 0.01);
  return amount === null ? null : { amount, unit: 'points', isImprovement: amount > 0 };
}

export function getWaitChange(summary: InsightsSummary): Change | null {
  const amount = subtractAverages(summary, getAverageWaitMs, MINUTE_MS);
  return amount === null ? null : { amount, unit: 'minutes', isImprovement: amount < 0 };
}

export function getResponseChange(summary: InsightsSummary): Change | null {
  const amount = subtractAverages(summary, getAverageResponseMs, SECOND_MS);
  return amount === null ? null : { amount, unit: 'seconds', isImprovement: amount < 0 };
}

/** Compares finished days only, since a part of today against a whole day would read as a decline. */
export function getTotalChange(summary: InsightsSummary, field: keyof Totals): Change | null {
  const previousTotal = summary.previousFinishedTotals[field];
  if (!summary.isPreviousRangeComplete || previousTotal === 0) return null;
  const amount = Math.round((summary.finishedTotals[field] / previousTotal - 1) * 100);
  return { amount, unit: 'percent', isImprovement: amount > 0 };
}

/** `4 pts`, without the direction. */
export function formatChange({ amount, unit }: Change): string {
  const size = Math.abs(amount);
  return unit === 'points' && size === 1 ? '1 pt' : `${formatNumber(size)}${UNIT_SUFFIXES[unit]}`;
}

/** For a screen reader. */
export function describeChange(change: Change): string {
  if (change.amount === 0) return 'the same as the period before';
  return `${change.amount > 0 ? 'up' : 'down'} ${formatChange(change)} on the period before`;
}
