// Phones move the focus between options by themselves: see the web twin.
export default function arrowKeys() {
  return {};
}
