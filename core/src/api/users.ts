import { z } from 'zod';

import { createTextSchema, plainDateSchema, type Sex, sexSchema } from './fields';

const roleSchema = z.enum(['runner', 'organizer']);
export type Role = z.infer<typeof roleSchema>;

export const updateUserSchema = z
  .object({
    displayName: createTextSchema(60, 'Enter your name'),
    birthDate: plainDateSchema,
    sex: sexSchema,
    roles: z
      .array(roleSchema)
      .min(1, 'Choose a role')
      .overwrite((roles) => [...new Set(roles)]),
    locationConsent: z.boolean(),
  })
  .partial();
export type UpdateUserRequest = z.infer<typeof updateUserSchema>;

export interface User {
  id: string;
  email: string;
  /** Null until the user completes the first-use screen. */
  displayName: string | null;
  birthDate: string | null;
  sex: Sex | null;
  roles: Role[];
  locationConsent: boolean;
  consentAt: string | null;
  hasPassword: boolean;
  createdAt: string;
}
