/** What runs for as long as someone is signed in, whichever screen is open. */
export default function BackgroundWork() {
  return null;
}
