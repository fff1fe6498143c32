import { string } from 'yup';

const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;

export const PASSWORD_HINT = `At least ${MIN_PASSWORD_LENGTH} characters`;

export const emailSchema = string()
  .trim()
  .required('Enter your e-mail address.')
  .matches(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, {
    message: 'Enter an address like name@example.com.',
    excludeEmptyString: true,
  });

export const currentPasswordSchema = string().required('Enter your password.');

export const newPasswordSchema = string()
  .required('Choose a password.')
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`)
  .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters.`);
