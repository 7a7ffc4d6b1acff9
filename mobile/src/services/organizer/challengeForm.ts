import {
  createChallengeSchema,
  createNumberTextSchema,
  MAX_CHALLENGE_TARGET_KM,
} from '@chipless/core';
import { z } from 'zod';

const numberFieldsSchema: z.ZodType = z.looseObject({
  targetKm: createNumberTextSchema(MAX_CHALLENGE_TARGET_KM),
});

export const challengeFormSchema = numberFieldsSchema.pipe(createChallengeSchema);
