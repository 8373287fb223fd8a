import { releasePushToken } from './releasePushToken';

export const notificationCommands = { releasePushToken };
