/** For a failure that the app carries on from. */
export function reportError(error) {
  console.warn(error);
}
