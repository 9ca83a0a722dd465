import { SIGNATURE_FIELDS } from '../../rules/assessments/signatures.js';

const each = (convert) => (record) =>
  Object.fromEntries(
    SIGNATURE_FIELDS.map((name) => [name, record[name] ? convert(record[name]) : null]),
  );

export const signatureColumns = each(JSON.stringify);

export const signaturesIn = each(JSON.parse);
