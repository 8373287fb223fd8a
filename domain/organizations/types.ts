import type { EpochMs } from '../time/types';

export interface Organization {
  id: string;
  name: string;
  ownerUserId: string;
  createdAt: EpochMs;
}
