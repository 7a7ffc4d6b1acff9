import { createHttpClient, REQUEST_TIMEOUT_MS } from '../httpClient';

test('does not read the body of a reply that arrives together with the timeout', async () => {
  const response = Response.json({});
  jest.spyOn(globalThis, 'fetch').mockResolvedValue(response);
  const sendRequest = createHttpClient({ baseUrl: 'https://api.chipless.test' });

  const reply = sendRequest('GET', '/me');
  jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);

  await expect(reply).rejects.toMatchObject({ isTimeout: true });
  expect(response.bodyUsed).toBe(false);
});
