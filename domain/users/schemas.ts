import { createObjectSchema, createTextSchema, MAX_NAME_LENGTH } from '../validation/fields';

export const displayNameSchema = createTextSchema(MAX_NAME_LENGTH).required('Enter your name.');

export const profileSchema = createObjectSchema({ displayName: displayNameSchema });
