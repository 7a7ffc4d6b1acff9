import { z } from 'zod';

import { createTextSchema, plainDateSchema } from './fields';
import { MAX_CHALLENGE_TARGET_KM } from './limits';

const TARGET_MESSAGE = `Enter a target from 0.1 to ${MAX_CHALLENGE_TARGET_KM} km`;

export const createChallengeSchema = z
  .object({
    name: createTextSchema(100, 'Enter a challenge name'),
    targetKm: z
      .number(TARGET_MESSAGE)
      .min(0.1, TARGET_MESSAGE)
      .max(MAX_CHALLENGE_TARGET_KM, TARGET_MESSAGE),
    from: plainDateSchema,
    to: plainDateSchema,
  })
  .refine(({ from, to }) => from <= to, {
    path: ['to'],
    error: 'The last day is before the first day',
  });
export type CreateChallengeRequest = z.infer<typeof createChallengeSchema>;

export interface Challenge extends CreateChallengeRequest {
  id: string;
  /** The caller's progress; null until the caller joins. */
  entry: { kmDone: number; completedAt: string | null } | null;
}
