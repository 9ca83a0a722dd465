/** On a phone, nothing else writes to the app's storage. */
export default function onStorageChange() {
  return () => {};
}
