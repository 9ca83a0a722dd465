import { z } from 'zod';
import { NAME_LIMIT } from '../limits.js';
import { passwordLengthProblem } from './passwords.js';
import { foldKey, foldPassword } from '../text.js';
import * as field from '../fields.js';

const TYPED_PASSWORD_LIMIT = 2000;

// Letters of any script and digits, then also . _ @ + -
const LOGIN_ID = /^[a-z0-9\u00df-\ud7a3][\w.@+\u00df-\ud7a3-]{0,63}$/;

const typedLoginId = field.requiredText(NAME_LIMIT).transform(foldKey);

export const newLoginId = typedLoginId.refine((id) => LOGIN_ID.test(id), 'invalidLoginId');

const password = field
  .freeText(TYPED_PASSWORD_LIMIT)
  .refine((text) => text !== '', 'required')
  .transform(foldPassword);

export const loginSchema = z.object({ loginId: typedLoginId, password });

export const passwordChangeSchema = z.object({
  currentPassword: password,
  newPassword: password.refine((text) => !passwordLengthProblem(text), {
    error: ({ input }) => passwordLengthProblem(input),
  }),
});
