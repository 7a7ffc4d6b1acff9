import { type ChildProcessWithoutNullStreams, spawn } from 'node:child_process';
import { once } from 'node:events';

import { type ReceivedMessage, startSmtpServer } from './smtpServer';
import rootPackage from '../../package.json';

export interface ProductionServer {
  url: string;
  process: ChildProcessWithoutNullStreams;
  sentMessages: ReceivedMessage[];
  /** Everything written to stdout and stderr so far. */
  getOutput(): string;
  /** Sends SIGTERM and waits for the exit. Harmless when the process has already ended. */
  stop(): Promise<void>;
}

interface ProductionServerOptions {
  databaseUrl: string;
  env?: Record<string, string | undefined>;
}

/**
 * Runs the command of `npm start` as a direct child, on a free loopback port and with an SMTP server
 * of its own. Rejects with the output when the process exits before it listens.
 */
export async function startProductionServer({
  databaseUrl,
  env,
}: ProductionServerOptions): Promise<ProductionServer> {
  const smtpServer = await startSmtpServer();
  // The script uses `exec`, so the server takes over the shell's process id.
  const child = spawn(rootPackage.scripts.start, {
    shell: true,
    cwd: new URL('../..', import.meta.url),
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      SMTP_URL: smtpServer.url,
      MAIL_FROM: 'Chipless <sign-in@example.test>',
      HOST: '127.0.0.1',
      PORT: '0',
      ...env,
    },
  });
  const exit = once(child, 'close').then(() => smtpServer.stop());

  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (chunk: string) => (output += chunk));
  }

  const port = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', function findPort() {
      const match = output.match(/"port":(\d+),"msg":"Listening"/);
      if (!match?.[1]) return;
      child.stdout.off('data', findPort);
      resolve(match[1]);
    });
    void exit.then(() => reject(new Error(`Exited with code ${child.exitCode}:\n${output}`)));
  });

  return {
    url: `http://127.0.0.1:${port}`,
    process: child,
    sentMessages: smtpServer.messages,
    getOutput: () => output,
    async stop() {
      child.kill('SIGTERM');
      await exit;
    },
  };
}
