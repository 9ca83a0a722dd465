// Browsers only. Resolving a style is most of the cost of an element, and few styles differ.
import { StyleSheet } from 'react-native';

const numberByObject = new WeakMap();
const numberByContents = new Map();
const resolved = new Map();

function numberOf(style) {
  if (!numberByObject.has(style)) {
    const contents = JSON.stringify(style);
    if (!numberByContents.has(contents)) numberByContents.set(contents, numberByContents.size);
    numberByObject.set(style, numberByContents.get(contents));
  }
  return numberByObject.get(style);
}

function keyOf(style) {
  if (!style) return '';
  return Array.isArray(style) ? style.map(keyOf).join('') : ` ${numberOf(style)}`;
}

/** An element's `className` and `style`. `base` is a class in public/index.html. */
export default function elementStyle(base, style) {
  const key = base + keyOf(style);
  if (!resolved.has(key)) {
    const [classes, inline] = StyleSheet([style]);
    resolved.set(key, { className: `${base} ${classes}`, style: inline });
  }
  return resolved.get(key);
}
