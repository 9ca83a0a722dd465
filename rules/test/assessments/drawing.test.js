import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { DRAWING, drawingOf, smoothed } from '../../assessments/drawing.js';
import { signatureSchemas } from '../../assessments/signatures.js';

const place = fc.double({ min: -3000, max: 3000, noNaN: true });
const stroke = (maxLength) =>
  fc.record({ points: fc.array(fc.record({ x: place, y: place }), { maxLength, size: 'max' }) });
const strokes = fc.oneof(
  fc.array(stroke(1500), { maxLength: 3 }),
  fc.array(stroke(12), { maxLength: 400, size: 'max' }),
);

test('whatever is drawn fits the box, and the server takes it', () => {
  const isTaken = (drawn) => {
    const drawing = drawingOf(drawn);
    fc.pre(drawing !== null);
    signatureSchemas.officerSignature.parse({ kind: 'drawn', digest: 'a', drawing });
    const sizes = [DRAWING.width, DRAWING.height];
    return drawing.match(/\d+/g).every((value, index) => Number(value) <= sizes[index % 2]);
  };
  fc.assert(fc.property(strokes, isTaken), { seed: 18, numRuns: 40 });
});

test('a mere touch is no signature, and a straight line is one', () => {
  const along = (...xs) => [{ points: xs.map((x) => ({ x, y: 7 })) }];
  assert.deepEqual([[], along(5), along(5, 9)].map(drawingOf), [null, null, null]);
  assert.equal(drawingOf(along(0, 100)), 'M200 120 400 120 400 120');
});

test('smoothing rounds corners, and keeps the ends of strokes and the dots', () => {
  assert.equal(smoothed('M0 0 10 20 20 0M5 5 5 5'), 'M0 0Q10 20 15 10L20 0M5 5L5 5');
});
