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

export const pagePath = () => `${location.pathname}${location.search}`;

export const setPagePath = (path) => history.replaceState(null, '', `${location.origin}${path}`);
