import type { Pool } from 'pg';
import type { Logger } from 'pino';

export interface Clock {
  /** Epoch milliseconds. Queries take the time from here, never from SQL's `now()`. */
  getNowMs(): number;
}

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  sendMail(message: MailMessage): Promise<unknown>;
}

/** The server's dependencies. Each entry point passes in its own. */
export interface AppContext {
  pool: Pool;
  mailer: Mailer;
  clock: Clock;
  logger: Logger;
}

export const systemClock: Clock = { getNowMs: () => Date.now() };
