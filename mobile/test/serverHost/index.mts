// The process that Jest's global setup starts. It serves the real app to each Jest worker.
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { startTestServer, type TestServer } from '@chipless/server/test/testServer';
import express, { json } from 'express';

import { type Commands, createCommands } from './commands.mts';

const serversByWorkerId = new Map<string, Promise<TestServer>>();

function getServer(workerId: string): Promise<TestServer> {
  const server = serversByWorkerId.get(workerId) ?? startTestServer();
  serversByWorkerId.set(workerId, server);
  return server;
}

async function stopHost(): Promise<void> {
  await Promise.allSettled(
    [...serversByWorkerId.values()].map(async (server) => (await server).stop()),
  );
  process.exit();
}

const host = express();

host.use('/workers/:workerId', async (request, response, next) => {
  const server = await getServer(request.params.workerId);
  server.clock.setNowMs(Number(request.get('X-Now-Ms')));
  response.locals.server = server;
  next();
});

host.use('/workers/:workerId/api', (request, response) => {
  response.locals.server.app(request, response);
});

host.post(
  '/workers/:workerId/commands/:name',
  json({ limit: '50mb' }),
  async (request, response) => {
    const commands = createCommands(response.locals.server);
    const command = commands[request.params.name as keyof Commands];
    try {
      response.json({ result: await Reflect.apply(command, commands, request.body) });
    } catch (error) {
      response.json({ error: String(error) });
    }
  },
);

const httpServer = host.listen(0, '127.0.0.1');
// A worker that is busy compiling would miss the closing of an idle connection, and then reuse it.
httpServer.keepAliveTimeout = 0;
await once(httpServer, 'listening');

// The channel also closes when Jest crashes, so no database is left behind.
process.once('disconnect', stopHost);
process.on('SIGINT', () => {});
process.send?.(`http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`);
