export function setPageTitle(title) {
  document.title = title;
}

export function setPageLanguage(language) {
  document.documentElement.lang = language;
}

/** Has the browser ask before the tab is closed or reloaded, until the result is called. */
export function warnBeforeClosing() {
  const warn = (event) => event.preventDefault();
  window.addEventListener('beforeunload', warn);
  return () => window.removeEventListener('beforeunload', warn);
}

/** A browser that is short of room may otherwise clear the site. Plain HTTP has no way to ask. */
export const askToKeepStorage = async () => navigator.storage?.persist();

export const pagePath = () => `${location.pathname}${location.search}`;

export const setPagePath = (path) => history.replaceState(null, '', `${location.origin}${path}`);

/** Keyboards and screen readers then carry on from the region's start. */
export function focusRegion(region) {
  region.tabIndex = -1;
  region.style.outline = 'none';
  region.focus({ preventScroll: true });
}

/** Whether the code that asks is running because of the browser's Back or Forward. */
export const isBrowserStep = () => window.event?.type === 'popstate';

const SCROLL_KEY = /^(Arrow(Up|Down)|Page(Up|Down)|Home|End| )$/;

const canScroll = (element) =>
  element.scrollHeight > element.clientHeight && getComputedStyle(element).overflowY === 'auto';

// Its own Tab stop, if it has one, is kept.
const focusOn = (element) =>
  element.hasAttribute('tabindex') ? element.focus({ preventScroll: true }) : focusRegion(element);

/**
 * Looks after the keyboard's place on a screen, until the result is called. The focus comes to
 * `main` from the screen before, and stays nearby when the control that held it goes away.
 */
export function keepFocusIn(main) {
  const frame = requestAnimationFrame(() => {
    const focused = document.activeElement;
    if (focused === document.body || focused.closest('[aria-hidden="true"]')) focusRegion(main);
  });

  let trail = [];
  const isUsable = (element) => element.isConnected && !element.disabled;
  const changes = new MutationObserver(() => {
    const isLost = [document.body, trail[0]].includes(document.activeElement);
    if (isLost && trail[0] && !isUsable(trail[0])) focusOn(trail.find(isUsable));
  });
  changes.observe(main, { childList: true, subtree: true, attributeFilter: ['disabled'] });

  // The keys scroll what holds the focus, and the part that scrolls lies inside `main`.
  function passScrollKey({ target, key }) {
    const scroller =
      target === main && SCROLL_KEY.test(key) && [...main.querySelectorAll('div')].find(canScroll);
    if (scroller) focusOn(scroller);
  }

  const listening = new AbortController();
  const { signal } = listening;
  main.addEventListener('focusin', (event) => (trail = event.composedPath()), { signal });
  main.addEventListener('keydown', passScrollKey, { signal });
  return () => {
    cancelAnimationFrame(frame);
    changes.disconnect();
    listening.abort();
  };
}
