import {
  type CreateChallengeRequest,
  createChallengeSchema,
  numberTextSchema,
} from '@chipless/core';
import { z } from 'zod';

export const challengeFormSchema = z
  .looseObject({ targetKm: numberTextSchema })
  .pipe<z.ZodType<CreateChallengeRequest>>(createChallengeSchema);
