import { EventEmitter, once } from 'node:events';

import type { Mailer } from '@chipless/server/src/context';

export interface ConsoleMailer extends Mailer {
  /** Resolves to the text of the next message to `address`, which is then not printed. */
  interceptMessage(address: string): Promise<string>;
}

export function createConsoleMailer(): ConsoleMailer {
  const interceptors = new EventEmitter();
  return {
    async sendMail({ to, subject, text }) {
      const isIntercepted = interceptors.emit(to, text);
      if (!isIntercepted) console.log(`\nMail to ${to}: ${subject}\n${text}\n`);
    },
    async interceptMessage(address) {
      const [text] = await once(interceptors, address);
      return text;
    },
  };
}
