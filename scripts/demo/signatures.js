import { drawingOf } from '../../rules/assessments/drawing.js';
import { digestOf } from '../../rules/assessments/signatures.js';

function flourish(loops) {
  const points = Array.from({ length: loops * 20 }, (_, step) => {
    const turn = (step * Math.PI) / 10;
    return { x: step * 3 + 24 * Math.cos(turn), y: (50 - step / 4) * Math.sin(turn) };
  });
  return drawingOf([{ points }]);
}

export function signaturesFor(assessment, items) {
  const signed = { kind: 'drawn', digest: digestOf(assessment, items) };
  return {
    operatorSignature: { ...signed, drawing: flourish(4) },
    officerSignature: { ...signed, drawing: flourish(6) },
  };
}
