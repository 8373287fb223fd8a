import { createObjectSchema, createTextSchema } from '../validation/fields';

const MAX_PUSH_TOKEN_LENGTH = 4096;

export const notificationCommandSchemas = {
  releasePushToken: createObjectSchema({
    pushToken: createTextSchema(MAX_PUSH_TOKEN_LENGTH).required(),
  }),
};
