export const EXPORT_TYPES = {
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  csv: 'text/csv',
};

/** The most that Excel holds on one sheet, its header among them. */
export const SHEET_ROW_LIMIT = 1_048_576;

export const fitsOneSheet = (rowCount) => rowCount < SHEET_ROW_LIMIT;
