export const MAX_FILE_BYTES = 50_000_000;
export const MAX_ROW_COUNT = 20_000;
