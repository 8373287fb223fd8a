import type { EpochMs } from '../time/types';

export interface CampaignRule {
  minVisits: number;
  windowDays: number;
}

export interface Campaign {
  id: string;
  venueId: string;
  title: string;
  message: string;
  rule: CampaignRule;
  startsAt: EpochMs;
  endsAt: EpochMs;
  status: 'draft' | 'published' | 'ended';
}
