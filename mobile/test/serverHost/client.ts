import type { Commands } from './commands.mts';

const nodeFetch = globalThis.fetch;

/** Each Jest worker has a server and a database of its own. */
const WORKER_URL = `${process.env.SERVER_HOST_URL}/workers/${process.env.JEST_WORKER_ID}`;

function sendToHost(path: string, init: RequestInit): Promise<Response> {
  const headers = { ...init.headers, 'X-Now-Ms': String(Date.now()) };
  return nodeFetch(WORKER_URL + path, { ...init, headers });
}

/** Sends a request to the API, whose clock is first set to the phone's. */
export function sendToServer(path: string, init: RequestInit): Promise<Response> {
  return sendToHost(`/api${path}`, init);
}

export async function runCommand<Name extends keyof Commands>(
  name: Name,
  ...parameters: Parameters<Commands[Name]>
): Promise<Awaited<ReturnType<Commands[Name]>>> {
  const response = await sendToHost(`/commands/${name}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(parameters),
  });
  const { result, error } = await response.json();
  if (error) throw new Error(`${name} failed: ${error}`);
  return result;
}
