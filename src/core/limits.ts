export const MAX_BATCH_IMAGE_COUNT = 200;
/** Applies to editing, recognition and search. Reading has no size limit. */
export const MAX_EDITABLE_BYTES = 256_000_000;
export const MAX_EDITABLE_PAGE_COUNT = 5_000;
export const MAX_WORD_COUNT = 200_000;
export const MAX_NAME_LENGTH = 120;
export const MIN_PASSWORD_LENGTH = 4;
