import { createPublishedRace, startRacer } from '@chipless/server/test/races';
import { setUpTestServer } from '@chipless/server/test/setUpTestServer';
import { createTestUser } from '@chipless/server/test/users';
import { afterAll, expect, test } from 'vitest';

import { launchChromium } from '../browser/launchChromium';
import { openLivePage } from '../browser/openLivePage';

const server = await setUpTestServer();
const browser = await launchChromium();
afterAll(() => browser.close());

test('9. Live ranking: the spectator view reorders within 10 s of a passage', async () => {
  const race = await createPublishedRace(await createTestUser(server, { roles: ['organizer'] }));
  const ada = await startRacer(server, race, 'Ada', 4);
  const bo = await startRacer(server, race, 'Bo', 3.5);
  await ada.runPast(1000);
  await bo.runPast(1000);
  const page = await openLivePage(browser, `${server.url}/live/${race.publicSlug}`);
  expect(await page.locator('.name').allInnerTexts()).toEqual(['Ada', 'Bo']);

  await bo.runPast(2000);
  await page.clock.runFor(10_000);

  await page.getByRole('listitem').filter({ hasText: 'Checkpoint 2' }).waitFor();
  expect(await page.locator('.name').allInnerTexts()).toEqual(['Bo', 'Ada']);
});
