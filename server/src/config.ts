import { z } from 'zod';

const PORT_MESSAGE = 'must be an integer from 0 to 65535';
const PROXY_COUNT_MESSAGE = 'must be the number of proxies in front of the server';

const requiredSchema = z.string('is not set');

const configSchema = z.object({
  DATABASE_URL: requiredSchema.regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  SMTP_URL: requiredSchema.regex(/^smtps?:\/\//, 'must start with smtp:// or smtps://'),
  MAIL_FROM: requiredSchema.includes('@', 'must contain an e-mail address'),
  HOST: z.string().optional(),
  PORT: z.coerce
    .number(PORT_MESSAGE)
    .int(PORT_MESSAGE)
    .min(0, PORT_MESSAGE)
    .max(65_535, PORT_MESSAGE)
    .default(3000),
  TRUSTED_PROXY_COUNT: z.coerce
    .number(PROXY_COUNT_MESSAGE)
    .int(PROXY_COUNT_MESSAGE)
    .min(0, PROXY_COUNT_MESSAGE)
    .default(0),
});

export type Config = z.infer<typeof configSchema>;

/** Throws one error that names every missing or invalid variable. A blank value counts as unset. */
export function parseConfig(env: NodeJS.ProcessEnv): Config {
  const entries = Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]);
  const result = configSchema.safeParse(Object.fromEntries(entries));
  if (result.success) return result.data;
  const messages = result.error.issues.map(({ path, message }) => `${path.join('.')} ${message}`);
  throw new Error(messages.join('; '));
}
