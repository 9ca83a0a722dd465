// Generates ways to spoil a valid call: one value in its body, query or path is replaced.
import fc from 'fast-check';

const cursor = (keys) => Buffer.from(JSON.stringify(keys)).toString('base64url');

const ODD_TEXTS = [
  ...['', ' ', '\0', 'a\0b', '\ud800', '%', '_', '\\', "'", '"', '$1', '🍜'.repeat(501)],
  ...['__proto__', 'constructor', 'toString', 'null', 'NaN', 'true', '-1', '0', '7.3', '1e400'],
  ...['99999999999', 'x'.repeat(5000), '\ufdfa'.repeat(100), '2026-02-30', '2026-13', '0000-01'],
  ...['0000-01-01', '9999-12-31', '2999-12-31', '1970-01-01', '9999-12', '2999-12-31T23:59:59Z'],
  ...['0000-01-01T00:00:00+23:59', '9999-12-31T23:59:59-23:59', '1970-01-01T00:00:00Z'],
  ...[['\0'], ['\0', 'a'], ['a'], ['a', 'b'], ['a', 'b', 'c'], [1, {}], null].map(cursor),
];
const ODD_VALUES = [undefined, null, true, -1, 0, 7.3, 2 ** 31, 1e308, [], [null], {}, [[]]];

/** The paths of a JSON value, itself included, and only the ends of its lists. */
function pathsIn(value) {
  if (value === null || typeof value !== 'object' || Buffer.isBuffer(value)) return [[]];
  const keys = Object.keys(value);
  const chosen = Array.isArray(value) && keys.length > 2 ? [keys[0], keys.at(-1)] : keys;
  return [[], ...chosen.flatMap((key) => pathsIn(value[key]).map((path) => [key, ...path]))];
}

function replaced(value, [key, ...rest], replacement) {
  if (key === undefined) return replacement;
  const copy = Array.isArray(value) ? [...value] : { ...value };
  return Object.assign(copy, { [key]: replaced(value[key], rest, replacement) });
}

const inUrl = (value) => encodeURIComponent(String(value).toWellFormed());

function spoilBody(call, path, value) {
  if (Buffer.isBuffer(call.body)) {
    return {
      ...call,
      body: Buffer.concat([call.body.subarray(0, 200), Buffer.from(inUrl(value))]),
    };
  }
  const body = JSON.stringify(replaced(call.body, path, value));
  return { ...call, body, headers: { 'content-type': 'application/json' } };
}

function spoilQuery(call, name, value) {
  const [path, query] = call.url.split('?');
  const others = new URLSearchParams(query);
  others.delete(name);
  const given = Array.isArray(value) ? ['a', 'b'] : [value];
  const pairs = [String(others), ...given.map((each) => `${name}=${inUrl(each)}`)];
  return { ...call, url: `${path}?${pairs.join('&')}` };
}

function spoilPath(call, index, value) {
  const [path, ...query] = call.url.split('?');
  return {
    ...call,
    url: [path.split('/').with(index, inUrl(value)).join('/'), ...query].join('?'),
  };
}

/** Each place at which this call can be spoilt, as `{place, spoil(call, value)}`. */
export function placesIn(route, call, queryNames) {
  const at = (place, spoil, where) => ({
    place,
    spoil: (valid, value) => spoil(valid, where, value),
  });
  const bodyPaths = route.startsWith('GET') ? [] : pathsIn(call.body);
  const segments = [...route.split('/').entries()].filter(([, text]) => text.startsWith(':'));
  return [
    ...bodyPaths.map((path) => at(`body ${path.join('.')}`, spoilBody, path)),
    ...[...queryNames, 'unknown'].map((name) => at(`query ${name}`, spoilQuery, name)),
    ...segments.map(([index, text]) => at(`path ${text}`, spoilPath, index)),
  ];
}

/** `foreignIds` belong to someone else: naming them must reveal and change nothing. */
export const badValues = (foreignIds) =>
  fc.oneof(
    { weight: 4, arbitrary: fc.constantFrom(...ODD_TEXTS) },
    { weight: 2, arbitrary: fc.constantFrom(...ODD_VALUES) },
    { weight: 2, arbitrary: fc.constantFrom(...foreignIds) },
    { weight: 1, arbitrary: fc.string({ unit: 'binary' }) },
    { weight: 1, arbitrary: fc.array(fc.jsonValue({ maxDepth: 2 }), { maxLength: 3 }) },
  );
