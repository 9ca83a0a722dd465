export const IMPORT_PATH = '/api/admin/premises/import';
export const PROBLEM_ROWS_PATH = `${IMPORT_PATH}/problems`;
export const BLANK_WORKBOOK_PATH = `${IMPORT_PATH}/blank`;

export const importProgress = {
  queryKey: ['imports', 'progress'],
  path: `${IMPORT_PATH}/progress`,
};

export const previewKey = (fileId, params) => ['imports', 'preview', fileId, params];

/** The call's query, from the lead's choices. `columns` maps fields to a column, or to null. */
export const importParams = ({ columns = {}, ...choices }) => ({
  ...choices,
  columns: Object.entries(columns)
    .map(([field, column]) => `${field}:${column ?? ''}`)
    .join(),
});
