import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

import type { MailMessage } from '../src/context';

/** The server refuses this recipient, and quotes it in the reply as real servers do. */
export const UNDELIVERABLE_EMAIL = 'no-such-mailbox@example.test';

export interface ReceivedMessage extends MailMessage {
  from: string;
}

interface TestSmtpServer {
  url: string;
  messages: ReceivedMessage[];
  stop(): Promise<void>;
}

/** Reads an unencoded plain-text message, the only kind that the app sends. */
function parseMessage(source: string): ReceivedMessage {
  const getHeader = (name: string): string =>
    source.match(new RegExp(`^${name}: (.*)$`, 'm'))?.[1] ?? '';
  return {
    from: getHeader('From'),
    to: getHeader('To'),
    subject: getHeader('Subject'),
    text: source.slice(source.indexOf('\r\n\r\n')).trim(),
  };
}

export async function startSmtpServer(): Promise<TestSmtpServer> {
  const messages: ReceivedMessage[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo({ address }, _session, callback) {
      callback(address === UNDELIVERABLE_EMAIL ? new Error(`<${address}>: unknown user`) : null);
    },
    async onData(stream, _session, callback) {
      messages.push(parseMessage(await text(stream)));
      callback();
    },
  });
  const socketServer = smtpServer.listen(0, '127.0.0.1');
  await once(socketServer, 'listening');
  return {
    url: `smtp://127.0.0.1:${(socketServer.address() as AddressInfo).port}`,
    messages,
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
