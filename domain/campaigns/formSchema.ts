import type { TestContext, ValidationError } from 'yup';

import { publicationShape } from '../engage/schemas';
import { getErrorMessage } from '../errors/errorMessages';

import { campaignFieldsSchema, campaignMessageSchema } from './api';
import { checkWording } from './wording';

function validateWording(text: string | undefined, context: TestContext): true | ValidationError {
  const refusal = checkWording(text ?? '');
  return refusal ? context.createError({ message: getErrorMessage(refusal) }) : true;
}

/** Adds the server's wording check, so that the editor shows its refusal beside the field. */
export const campaignFormSchema = campaignFieldsSchema.shape({
  title: publicationShape.title.test(validateWording),
  message: campaignMessageSchema.test(validateWording),
});
