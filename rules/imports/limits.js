export const IMPORT_ROW_LIMIT = 100_000;
export const IMPORT_MEGABYTE_LIMIT = 50;
export const IMPORT_COLUMN_LIMIT = 200;

// A workbook is held whole while it is read, at about four times what it unpacks to.
export const UNPACKED_MEGABYTE_LIMIT = 50;

/** A reply lists this many problems. The download of problem rows has them all. */
export const LISTED_PROBLEM_LIMIT = 5000;
