/** A tag for a path whose values may come from an address that the user typed. */
export default function path(parts, ...values) {
  return parts.reduce((text, part, index) => text + encodeURIComponent(values[index - 1]) + part);
}
