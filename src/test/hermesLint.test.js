import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ESLint } from 'eslint';

test('lint refuses iterator helpers in code that phones run, and not their array twins', async () => {
  const refused = [
    'new Map().values().map(String);',
    'new Set().keys().some(Boolean);',
    "'text'.matchAll(/t/g).toArray();",
    "'text'.matchAll(/t/g).find(Boolean);",
    'Iterator.from([]);',
  ];
  const allowed = ['Object.values({}).map(String);', '[...new Map().values()].map(String);'];
  const lines = [...refused, ...allowed];
  const [{ messages }] = await new ESLint().lintText(lines.join('\n'), { filePath: 'rules/a.js' });
  const found = messages.filter(({ ruleId }) => ruleId === 'no-restricted-syntax');
  assert.deepEqual(
    found.map(({ line }) => lines[line - 1]),
    refused,
  );
});
