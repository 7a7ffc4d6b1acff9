import type { Browser, Page } from 'playwright-core';
import { onTestFinished } from 'vitest';

/** The browser's clock stands still at this time, which is 22:30:00 in Auckland. */
const BROWSER_TIME = '2027-03-06T09:30:00.000Z';

/** Opens the spectator page as a viewer in Auckland, and waits for its first refresh. */
export async function openLivePage(browser: Browser, url: string): Promise<Page> {
  const page = await browser.newPage({ locale: 'en-GB', timezoneId: 'Pacific/Auckland' });
  onTestFinished(() => page.close());
  await page.clock.install({ time: 0 });
  await page.clock.pauseAt(BROWSER_TIME);
  await page.goto(url);
  await page.locator(`time[datetime="${BROWSER_TIME}"]`).waitFor();
  return page;
}
