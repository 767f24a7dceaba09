const MEGABYTE = 1024 * 1024;

export const MAX_ROW_COUNT = 200_000;
export const MAX_FILE_MEGABYTES = 50;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * MEGABYTE;
export const MAX_UNPACKED_MEGABYTES = 200;
export const MAX_UNPACKED_BYTES = MAX_UNPACKED_MEGABYTES * MEGABYTE;
/** The header is one of this many non-empty rows at the top. */
export const HEADER_SEARCH_ROW_COUNT = 30;
export const EXCEL_MAX_ROW_NUMBER = 1_048_576;
