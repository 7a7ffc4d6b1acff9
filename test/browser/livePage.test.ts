import { once } from 'node:events';

import type { Race } from '@chipless/core';
import { drainHttpServer, startHttpServer } from '@chipless/server/src/http/httpServer';
import { createPublishedRace, startRacer } from '@chipless/server/test/races';
import { setUpTestServer } from '@chipless/server/test/setUpTestServer';
import { createTestUser } from '@chipless/server/test/users';
import { afterAll, beforeEach, expect, onTestFinished, test } from 'vitest';

import { launchChromium } from './launchChromium';
import { openLivePage } from './openLivePage';

const server = await setUpTestServer();
const organizer = await createTestUser(server, { roles: ['organizer'] });
const browser = await launchChromium();
afterAll(() => browser.close());

let race: Race;

beforeEach(async () => {
  race = await createPublishedRace(organizer);
});

function openPage(baseUrl = server.url) {
  return openLivePage(browser, `${baseUrl}/live/${race.publicSlug}`);
}

/** Opens the page on a listener of its own, stops the listener, and lets one refresh fail. */
async function openPageAndStopServer() {
  const httpServer = await startHttpServer(server.app, { host: '127.0.0.1', port: 0 });
  onTestFinished(() => drainHttpServer(httpServer));
  const { port } = httpServer.address();
  const page = await openPage(`http://127.0.0.1:${port}`);
  httpServer.close().closeAllConnections();
  await page.clock.runFor(5000);
  await page.getByRole('alert').waitFor();
  return { page, restartServer: () => once(httpServer.listen(port, '127.0.0.1'), 'listening') };
}

test('shows the local time of the last update when the server stops', async () => {
  const { page } = await openPageAndStopServer();

  expect(await page.getByText('Last updated').innerText()).toBe('Last updated 22:30:00');
});

test('keeps the ranking on screen when the server stops', async () => {
  await startRacer(server, race, 'Ada');

  const { page } = await openPageAndStopServer();

  expect(await page.getByRole('listitem').innerText()).toContain('Ada');
});

test('recovers when the server returns', async () => {
  const { page, restartServer } = await openPageAndStopServer();
  await startRacer(server, race, 'Ada');

  await restartServer();
  await page.clock.runFor(5000);

  expect(await page.getByRole('listitem').innerText()).toContain('Ada');
  expect(await page.getByRole('alert').isVisible()).toBe(false);
});

test('shows the notice when a request hangs', async () => {
  const page = await openPage();
  await page.route(page.url(), () => {});

  await page.clock.runFor(15_000);

  expect(await page.getByRole('alert').innerText()).toContain('Can’t reach the server');
});

test('keeps open splits open when the ranking changes', async () => {
  const ada = await startRacer(server, race, 'Ada');
  await ada.runPast(1000);
  const page = await openPage();
  await page.getByText('Ada').click();

  await ada.runPast(2000);
  await page.clock.runFor(5000);

  expect(await page.getByRole('row', { name: 'Checkpoint 2' }).innerText()).toContain('4:10');
});

test('renders names that contain HTML as text', async () => {
  const markup = '</title><img src="x">';
  const categories = [{ label: markup, sex: null, minAge: 0, maxAge: 99 }];
  race = await createPublishedRace(organizer, { name: markup, categories });
  await startRacer(server, race, markup);

  const page = await openPage();

  expect(await page.getByText(markup).count()).toBe(3);
  expect(await page.locator('img').count()).toBe(0);
});

test('loads without a console error or a policy violation', async () => {
  await startRacer(server, race, 'Ada');

  const page = await openPage();

  expect((await page.consoleMessages()).map((message) => message.text())).toEqual([]);
});

test('explains an unknown link in HTML', async () => {
  const reply = await server.anonymous.get('/live/unknown-race');

  expect(reply.body).toContain('<h1>Race not found</h1>');
});
