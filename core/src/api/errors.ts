import { z } from 'zod';

/** The body of every error reply. `message` is written for the user; `code` is for programs. */
export const errorBodySchema = z.object({ code: z.string(), message: z.string() });
export type ErrorBody = z.infer<typeof errorBodySchema>;
