/**
 * Field schemas that forms and the server share. Their messages are shown to users.
 * None converts between types: a number sent for a string is refused.
 */
import * as yup from 'yup';

import { formatNumber } from '../text/format';
import { normalizeMultilineText, normalizeText } from '../text/normalize';
import { isCalendarDate } from '../time/calendar';

export const MAX_NAME_LENGTH = 80;
const MAX_EMAIL_LENGTH = 254;

export function createStringSchema(
  normalize: (text: string) => string = normalizeText,
): yup.StringSchema {
  return yup
    .string()
    .typeError('Enter text.')
    .transform((_value: unknown, original: unknown) =>
      typeof original === 'string' ? normalize(original) : original,
    );
}

export function createTextSchema(
  maxLength: number,
  normalize: (text: string) => string = normalizeText,
): yup.StringSchema {
  return createStringSchema(normalize).max(
    maxLength,
    `Use ${formatNumber(maxLength)} characters or fewer.`,
  );
}

export function createMultilineTextSchema(maxLength: number): yup.StringSchema {
  return createTextSchema(maxLength, normalizeMultilineText);
}

export function createIntegerSchema(min: number, max: number): yup.NumberSchema<number> {
  const message = `Enter a whole number from ${formatNumber(min)} to ${formatNumber(max)}.`;
  return yup
    .number()
    .transform((_value: unknown, original: unknown) => original)
    .typeError(message)
    .integer(message)
    .min(min, message)
    .max(max, message)
    .required(message);
}

export function createEnumSchema<Value extends string>(
  values: readonly Value[],
  message: string,
): yup.StringSchema<Value> {
  return createStringSchema().oneOf(values, message).required(message);
}

export function createListSchema<Item>(
  itemSchema: yup.ISchema<Item>,
  maxLength: number,
): yup.ArraySchema<Item[], yup.AnyObject> {
  return yup
    .array<yup.AnyObject, Item>(itemSchema)
    .typeError('Send a list.')
    .max(maxLength, `Choose ${formatNumber(maxLength)} or fewer.`)
    .required();
}

/** An object that refuses fields which `shape` does not name. */
export function createObjectSchema<Shape extends yup.ObjectShape>(
  shape: Shape,
): ReturnType<typeof yup.object<yup.AnyObject, Shape>> {
  return yup.object(shape).typeError('Send an object.').exact();
}

/** One segment of a document path. Firestore reserves ids that start with two underscores. */
export const idSchema = createStringSchema()
  .matches(/^(?!__)[\w-]{1,128}$/, 'This is not a valid id.')
  .required();

export const booleanSchema = yup
  .boolean()
  .transform((_value: unknown, original: unknown) => original)
  .typeError('Choose yes or no.');

export const emailSchema = createTextSchema(MAX_EMAIL_LENGTH, (text) =>
  normalizeText(text).toLowerCase(),
)
  .required('Enter an email address.')
  .matches(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, {
    message: 'Enter an email address like maya@example.com.',
    excludeEmptyString: true,
  });

export const calendarDateSchema = createStringSchema().test(
  'calendarDate',
  'Enter a real date as year-month-day, like 1990-04-27.',
  (value) => value == null || isCalendarDate(value),
);

export const emptyInputSchema = createObjectSchema({});
export const venueInputSchema = createObjectSchema({ venueId: idSchema });
export const organizationInputSchema = createObjectSchema({ organizationId: idSchema });
