export const MAX_FILE_BYTES = 200 * 1024 * 1024;
export const MAX_PAGES = 10_000;
export const MAX_IMAGE_PIXELS = 210_000_000;
