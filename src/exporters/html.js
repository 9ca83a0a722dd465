class Markup {
  constructor(source) {
    this.source = source;
  }

  toString() {
    return this.source;
  }
}

function toSource(value) {
  if (value instanceof Markup) return value.source;
  if (Array.isArray(value)) return value.map(toSource).join('');
  if (value === null || value === undefined || value === false) return '';
  return String(value).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/**
 * A template tag that escapes every value but other `html` results. Lists are joined, and null,
 * undefined and false leave nothing.
 */
export default function html(strings, ...values) {
  return new Markup(strings.map((text, index) => text + toSource(values[index])).join(''));
}
