// Keeps the elements marked `data-live` current: the queue sizes, the inbox and the open thread.
// The server renders and escapes all markup; this script only moves nodes into the page.
const IS_CHAT_PAGE = location.pathname.startsWith('/admin/chats');
const SOURCE_PATH = IS_CHAT_PAGE ? location.pathname : '/admin';
const POLL_INTERVAL_MS = IS_CHAT_PAGE ? 3000 : 15_000;

function updateRegion(region, source) {
  if (region.dataset.live === 'append') {
    region.append(...[...source.children].filter((child) => !document.getElementById(child.id)));
    return;
  }
  // Replacing a region that holds the focus would reset keyboard navigation.
  if (!region.isEqualNode(source) && !region.contains(document.activeElement)) {
    region.replaceChildren(...source.childNodes);
  }
}

async function refreshRegions() {
  if (document.hidden) return;
  // A failed poll leaves the page unchanged until the next one.
  const response = await fetch(SOURCE_PATH).catch(() => null);
  if (!response?.ok || response.redirected) return;

  const sourceDocument = new DOMParser().parseFromString(await response.text(), 'text/html');
  for (const region of document.querySelectorAll('[data-live]')) {
    updateRegion(region, sourceDocument.getElementById(region.id));
  }
}

setInterval(refreshRegions, POLL_INTERVAL_MS);
document.addEventListener('visibilitychange', refreshRegions);
