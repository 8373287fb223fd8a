import type { Publication } from '../engage/types';

export interface CampaignRule {
  minVisits: number;
  windowDays: number;
}

export interface Campaign extends Publication {
  message: string;
  rule: CampaignRule;
  status: 'draft' | 'published' | 'ended';
}

/** What a player sees of a campaign that they qualify for. */
export type PlayerCampaign = Pick<Campaign, 'title' | 'message' | 'startsAt' | 'endsAt'> & {
  campaignId: string;
};

/** A guest's check-ins within a rule's window. */
export interface GuestVisitCount {
  guestId: string;
  visitCount: number;
}

export interface EligibleGuest extends GuestVisitCount {
  fullName: string;
  memberNo: string;
  hasPlayerApp: boolean;
}

export interface EligibleGuestPage {
  /** Over all pages. */
  eligibleCount: number;
  /** How many of the eligible guests are linked to a player account. */
  playerAppCount: number;
  /** Most visits first. */
  guests: EligibleGuest[];
  nextCursor: GuestVisitCount | null;
}
