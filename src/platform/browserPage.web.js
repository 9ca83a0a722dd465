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

/**
 * The control that opened a screen is hidden with the screen before it. The focus then goes to
 * `main`, unless something on the new screen has taken it.
 */
export function catchLostFocus(main) {
  const frame = requestAnimationFrame(() => {
    const focused = document.activeElement;
    if (focused === document.body || focused.closest('[aria-hidden="true"]')) focusRegion(main);
  });
  return () => cancelAnimationFrame(frame);
}
