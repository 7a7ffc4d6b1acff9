import { z } from 'zod';

import type { User } from './users';

const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 200;

const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, 'Use at most 254 characters')
  .pipe(z.email('Enter a valid e-mail address'));

const passwordSchema = z
  .string()
  .normalize()
  .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters`);

export const requestCodeSchema = z.object({ email: emailSchema });

export const verifyCodeSchema = z.object({
  email: emailSchema,
  code: z
    .string()
    .overwrite((code) => code.replace(/[\s-]/g, ''))
    .regex(/^\d{6}$/, 'Enter the 6-digit code'),
});
export type VerifyCodeRequest = z.infer<typeof verifyCodeSchema>;

export const loginSchema = z.object({
  email: emailSchema,
  password: passwordSchema.min(1, 'Enter your password'),
});
export type LoginRequest = z.infer<typeof loginSchema>;

export const setPasswordSchema = z.object({
  password: passwordSchema.min(
    MIN_PASSWORD_LENGTH,
    `Use at least ${MIN_PASSWORD_LENGTH} characters`,
  ),
});

export interface SignInReply {
  token: string;
  user: User;
}
