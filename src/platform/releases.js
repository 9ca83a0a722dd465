// A phone app is installed whole, and updated by its store: see the web twin.
export const useNewRelease = () => null;
