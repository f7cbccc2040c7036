export const PHOTO_LIMIT_MB = 10;
// The larger reading of "MB", so that no file shown as 10 MB is refused.
export const PHOTO_LIMIT_BYTES = PHOTO_LIMIT_MB * 2 ** 20;
