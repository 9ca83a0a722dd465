// By default React Compiler reads a callback's `record.id` while drawing, and so throws for a
// record that has not loaded yet.
const compiler = { environment: { enableTreatFunctionDepsAsConditional: true } };

module.exports = { presets: [['babel-preset-expo', { 'react-compiler': compiler }]] };
