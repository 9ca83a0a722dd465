// The first use of Intl's dates lists every locale, which takes a slow phone a tenth of a second.
// The whole process shares that list, so this worker makes it while the page is still starting.
Intl.DateTimeFormat.supportedLocalesOf('en');
globalThis.close();
