import { object, string, type InferType } from 'yup';
import { accountErrorMessages } from './errorMessages/account';
import type { DistanceUnit } from './units';

export const RESET_CODE_LENGTH = 6;
const MAX_PASSWORD_BYTES = 72;

const email = string().trim().required('Enter your e-mail address.').email(accountErrorMessages.invalid_email);

const newPassword = string()
  .defined()
  .min(8, 'Use at least 8 characters.')
  .test(
    'maxBytes',
    'That password is too long.',
    (value) => new TextEncoder().encode(value).length <= MAX_PASSWORD_BYTES,
  );

export const signUpSchema = object({ email, password: newPassword });

export const signInSchema = object({ email, password: string().required('Enter your password.') });

export const resetRequestSchema = object({ email });

export const resetConfirmationSchema = object({
  code: string().defined().length(RESET_CODE_LENGTH, `Enter all ${RESET_CODE_LENGTH} digits.`),
  password: newPassword,
});

export const profileFormSchema = object({
  displayName: string()
    .trim()
    .defined()
    .test('length', accountErrorMessages.invalid_display_name, (value) => {
      const characterCount = Array.from(value).length;
      return characterCount >= 3 && characterCount <= 30;
    }),
  avatarUrl: string().nullable().defined(),
  unit: string<DistanceUnit>().required(),
});

export type ProfileValues = InferType<typeof profileFormSchema>;
