/** Text lengths are in Unicode code points, as SQLite's `length()` counts them. */
export const MAX_TITLE_LENGTH = 120;
export const MAX_OCR_TEXT_LENGTH = 20_000;
export const MAX_CATEGORY_NAME_LENGTH = 40;
export const MAX_TAG_NAME_LENGTH = 30;
export const MAX_TODO_LENGTH = 200;

export const MAX_TAGS_PER_ENTRY = 20;
export const MAX_TODO_COUNT = 50;
export const MAX_PDF_PAGE_COUNT = 100;

/** Long edges, in pixels. */
export const IMAGE_LONG_EDGE = 2400;
export const THUMBNAIL_LONG_EDGE = 400;
export const AI_IMAGE_LONG_EDGE = 1200;

/** On Skia's scale of 0 to 100. */
export const JPEG_QUALITY = 80;
