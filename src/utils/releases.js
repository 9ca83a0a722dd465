// A phone app is installed whole, and updated by its store: see the web twin.
export function keepAppOffline() {}
export const useNewRelease = () => null;
