import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { basename, join, relative } from 'node:path';
import { test } from 'node:test';
import * as vocabulary from '../../rules/vocabulary.js';
import { filesUnder } from '../../scripts/support/files.js';
import { APP } from '../../scripts/support/run.js';

const PLURAL = /_(one|other)$/;

const flatten = (texts, path) =>
  typeof texts === 'string'
    ? [[path, texts]]
    : Object.entries(texts).flatMap(([key, inner]) =>
        flatten(inner, `${path}${path.endsWith(':') ? '' : '.'}${key}`),
      );

function load(language) {
  const folder = join(APP, 'locales', language);
  const files = readdirSync(folder).filter((name) => name.endsWith('.json'));
  const read = (name) => JSON.parse(readFileSync(join(folder, name), 'utf8'));
  return new Map(files.flatMap((name) => flatten(read(name), `${basename(name, '.json')}:`)));
}

const en = load('en');
const ko = load('ko');
const keysOf = (texts) => new Set([...texts.keys()].map((key) => key.replace(PLURAL, '')));
const textOf = (texts, key) => texts.get(key) ?? texts.get(`${key}_other`);
const valuesIn = (text) => [...new Set(text.match(/(?<={{\s*)\w+/g))].sort().join();

test('every text is in both languages', () => {
  const keys = [...new Set([...keysOf(en), ...keysOf(ko)])];
  assert.deepEqual(
    keys.filter((key) => !textOf(en, key) || !textOf(ko, key)),
    [],
  );
});

test('both languages put the same values into a text', () => {
  const differs = (key) => valuesIn(textOf(en, key)) !== valuesIn(textOf(ko, key) ?? '');
  assert.deepEqual([...keysOf(en)].filter(differs), []);
});

test('English plurals have both forms', () => {
  const plurals = [...en.keys()].filter((key) => key.endsWith('_other'));
  assert.deepEqual(
    plurals.filter((key) => !en.has(key.replace(PLURAL, '_one'))),
    [],
  );
});

test('every value of the vocabulary has a word', () => {
  const groups = {
    area: vocabulary.AREAS,
    basicVerdict: vocabulary.BASIC_VERDICTS,
    verdict: vocabulary.REPORT_VERDICTS,
    assessmentType: vocabulary.ASSESSMENT_TYPES,
    designation: vocabulary.DESIGNATIONS,
    programme: vocabulary.PROGRAMMES,
    consultingStatus: vocabulary.CONSULTING_STATUSES,
    governmentLevel: vocabulary.GOVERNMENT_LEVELS,
    language: vocabulary.LANGUAGES,
  };
  const keys = Object.entries(groups).flatMap(([group, values]) =>
    values.map((value) => `common:${group}.${value}`),
  );
  assert.deepEqual(
    keys.filter((key) => !en.has(key)),
    [],
  );
});

// Keys that are put together as the app runs are caught by the browser and screen tests instead.
test('every key that the code spells out exists', () => {
  const known = keysOf(en);
  const everyNamespace = [...new Set([...known].map((key) => key.split(':')[0]))];
  const sources = filesUnder(APP, /^(node_modules|test|__tests__|ios|android|\..*)$/);
  const missing = sources
    .filter((file) => file.endsWith('.js'))
    .flatMap((file) => {
      const code = readFileSync(file, 'utf8');
      const used = [...code.matchAll(/useTranslation\(\[?(?:'(\w+)')?/g)].map(
        ([, name]) => name ?? 'common',
      );
      // Code that is handed its `t` or its namespace may be in any.
      const isHanded = used.length === 0 || /useTranslation\(\w/.test(code);
      const namespaces = isHanded ? everyNamespace : used;
      const exists = (key) =>
        known.has(key) || namespaces.some((name) => known.has(`${name}:${key}`));
      return [...code.matchAll(/\bt\(\s*'([^']+)'/g)]
        .filter(([, key]) => !exists(key))
        .map(([, key]) => `${relative(APP, file)}: ${key}`);
    });
  assert.deepEqual(missing, []);
});
