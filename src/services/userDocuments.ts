import type { Device, Identity, User } from '@floorcall/domain/users/types';

export type ProfileChanges = Partial<Pick<User, 'displayName' | 'mutedVenueIds'>>;

/** The only documents that the app writes itself. Each write fails offline instead of queueing. */
export interface UserDocumentService {
  /** Creates the profile if it is missing, and applies `changes`. */
  saveProfile(identity: Identity, changes?: ProfileChanges): Promise<void>;
  saveDevice(userId: string, device: Device): Promise<void>;
  deleteDevice(userId: string, deviceId: string): Promise<void>;
}
