export const notificationCommandSchemas = {};

export type NotificationCommandResults = Record<never, never>;

export const notificationQuerySchemas = {};

export type NotificationQueryResults = Record<never, never>;
