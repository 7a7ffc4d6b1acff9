// Refreshes the spectator page by fetching it again, so that only the server renders its markup.

const REFRESH_INTERVAL_MS = 5000;
const REQUEST_TIMEOUT_MS = 10_000;
const REFRESHED_ELEMENT_IDS = ['race-status', 'ranking'];

const updatedAt = document.getElementById('updated-at');
const connectionNotice = document.getElementById('connection-notice');
let displayedHtml = '';
let isRefreshing = false;

/** @param {Date} date */
function showUpdatedAt(date) {
  updatedAt.dateTime = date.toISOString();
  updatedAt.textContent = date.toLocaleTimeString();
}

/**
 * Keeps the open splits and the keyboard focus.
 *
 * @param {string} html
 */
function replaceRanking(html) {
  const page = new DOMParser().parseFromString(html, 'text/html');
  for (const { id } of document.querySelectorAll('details[open]')) {
    page.getElementById(id)?.setAttribute('open', '');
  }
  const focusedId = document.activeElement.id;
  for (const id of REFRESHED_ELEMENT_IDS) {
    document.getElementById(id).replaceWith(page.getElementById(id));
  }
  if (focusedId) document.getElementById(focusedId)?.focus({ preventScroll: true });
}

async function loadRanking() {
  const response = await fetch(location.href, { signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) });
  if (!response.ok) throw new Error(`Unexpected status ${response.status}`);
  const html = await response.text();
  // After a 304, the browser returns the same text from its cache.
  if (html !== displayedHtml) replaceRanking(html);
  displayedHtml = html;
}

async function refreshPage() {
  if (isRefreshing || document.hidden) return;
  isRefreshing = true;
  try {
    await loadRanking();
    showUpdatedAt(new Date());
    connectionNotice.hidden = true;
  } catch {
    connectionNotice.hidden = false;
  } finally {
    isRefreshing = false;
  }
}

showUpdatedAt(new Date(updatedAt.dateTime));
// The browser may have restored this page from its cache.
refreshPage();
setInterval(refreshPage, REFRESH_INTERVAL_MS);
document.addEventListener('visibilitychange', refreshPage);
