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

/**
 * The control that opened a screen is hidden with the screen before it. Keyboards and screen
 * readers then carry on from `main`, unless something on the new screen has taken the focus.
 */
export function catchLostFocus(main) {
  const frame = requestAnimationFrame(() => {
    const focused = document.activeElement;
    if (focused !== document.body && focused.offsetParent) return;
    main.tabIndex = -1;
    main.style.outline = 'none';
    main.focus({ preventScroll: true });
  });
  return () => cancelAnimationFrame(frame);
}
