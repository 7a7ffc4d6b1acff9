import { randomUUID } from 'node:crypto';

import type { TestServer } from './testServer';

export function createEmail(): string {
  return `${randomUUID()}@example.test`;
}

/** Requests a sign-in code and reads it from the message that the server sent. */
export async function requestCode(
  { anonymous, sentMessages }: Pick<TestServer, 'anonymous' | 'sentMessages'>,
  email: string,
): Promise<string> {
  const { status } = await anonymous.post('/auth/code', { email });
  const code = sentMessages.at(-1)?.text.match(/\d{6}/)?.[0];
  if (status !== 204 || !code)
    throw new Error(`POST /auth/code replied ${status} and sent no code`);
  return code;
}
