import type { EpochMs } from '../time/types';

export interface PrivacyRequest {
  id: string;
  organizationId: string;
  userId: string;
  createdAt: EpochMs;
}
