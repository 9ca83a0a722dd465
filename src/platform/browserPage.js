// A phone app has no page around it: see the web twin.
export function setPageTitle() {}
export function setPageLanguage() {}
export function warnBeforeClosing() {}
export async function askToKeepStorage() {}
export function pagePath() {}
export function setPagePath() {}
export function focusRegion() {}
export function keepFocusIn() {}
export const isBrowserStep = () => false;
