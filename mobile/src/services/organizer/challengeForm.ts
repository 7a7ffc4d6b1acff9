import { createChallengeSchema, numberTextSchema } from '@chipless/core';
import { z } from 'zod';

const numberFieldsSchema: z.ZodType = z.looseObject({ targetKm: numberTextSchema });

export const challengeFormSchema = numberFieldsSchema.pipe(createChallengeSchema);
