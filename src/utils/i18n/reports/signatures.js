import { smoothed } from '../../../../rules/assessments/drawing.js';
import { SIGNATURE_FIELDS } from '../../../../rules/assessments/signatures.js';

/** One signature, or its absence, as `{label, status, drawing, name}`. */
export const describeSignature = (field, signature, t) => ({
  label: t(`signatures:fields.${field}`),
  status: t(`signatures:kinds.${signature?.kind ?? 'none'}`),
  drawing: signature?.drawing && smoothed(signature.drawing),
  name: signature?.name,
});

export const signatureText = ({ status, name }) => (name ? `${name} (${status})` : status);

/** Only an officer's visit is signed. */
export const describeSignatures = (report, t) =>
  report.type === 'self'
    ? []
    : SIGNATURE_FIELDS.map((field) => describeSignature(field, report[field], t));
