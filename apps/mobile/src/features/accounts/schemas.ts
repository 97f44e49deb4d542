import { LIMITS } from '@poker/rules';
import { object, string } from 'yup';

const email = string()
  .trim()
  .required('Enter your email address.')
  .email('Enter an email address, such as name@example.com.');

const password = string()
  .required('Enter your password.')
  .max(LIMITS.password.max, `Use at most ${LIMITS.password.max} characters.`);

const { min, max } = LIMITS.displayName;

export const signInSchema = object({ email, password });
export const signUpSchema = object({
  email,
  password: password.min(LIMITS.password.min, `Use at least ${LIMITS.password.min} characters.`),
});
export const nameSchema = object({
  displayName: string()
    .trim()
    .defined()
    .min(min, `Use at least ${min} characters.`)
    .max(max, `Use at most ${max} characters.`),
});

export interface Credentials {
  email: string;
  password: string;
}
