import * as yup from 'yup';

import { createObjectSchema, emailSchema } from '../validation/fields';

export const signInSchema = createObjectSchema({
  email: emailSchema,
  password: yup.string().required('Enter your password.'),
});
