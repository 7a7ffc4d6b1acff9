import { z } from 'zod';

import { createTextSchema, plainDateSchema, sexSchema } from './fields';

const BIB_MESSAGE = 'Enter a bib from 1 to 99999';

export const createRegistrationSchema = z.object({ birthDate: plainDateSchema, sex: sexSchema });
export type CreateRegistrationRequest = z.infer<typeof createRegistrationSchema>;

export const updateBibSchema = z.object({
  bib: z.int(BIB_MESSAGE).min(1, BIB_MESSAGE).max(99_999, BIB_MESSAGE),
});

export const disqualificationSchema = z.object({ reason: createTextSchema(200, 'Enter a reason') });

export type RegistrationStatus = 'registered' | 'started' | 'finished' | 'dnf' | 'dq' | 'withdrawn';

export interface Registration {
  id: string;
  bib: number;
  name: string;
  categoryLabel: string;
  status: RegistrationStatus;
  dqReason: string | null;
}
