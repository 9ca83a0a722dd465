/** Whether an edit would alter the record. One that would not is never a conflict. */
export const changesAnything = (record, changes) =>
  Object.entries(changes).some(([name, value]) => record[name] !== value);

/** What differs between two sets of `{label: text}`, as `{label, before, after}`. */
export const differences = (before, after) =>
  Object.keys({ ...before, ...after })
    .map((label) => ({ label, before: before[label] || '', after: after[label] || '' }))
    .filter((fact) => fact.before !== fact.after);
