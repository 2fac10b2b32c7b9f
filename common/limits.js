export const MB = 1024 * 1024;

export const MAX_YEN = 999_999_999_999;

/** For one report's amounts together, signs aside. Numbers are exact below 2^53, which is 900 such reports. */
export const MAX_REPORT_YEN = 9_999_999_999_999;

/** By upload purpose. */
export const MAX_UPLOAD_BYTES = { photo: 20 * MB, video: 200 * MB, document: 30 * MB, spreadsheet: 30 * MB };
export const MAX_VIDEO_SECONDS = 5 * 60;
export const MAX_PHOTO_SIDE = 2048;
export const MAX_ATTACHMENTS = 20;
export const DOCUMENT_MIMES = ['application/pdf', 'image/jpeg', 'image/png'];

/** Text lengths, in UTF-16 units. */
export const MAX_NAME = 100;
export const MAX_TITLE = 200;
export const MAX_NOTE = 2000;
export const MAX_BODY = 10_000;

export const MAX_REPORT_LINES = 5000;
export const MAX_BULK_PUBLISH = 10_000;
export const MAX_PAGE = 200;

export const MAX_IMPORT_ROWS = 250_000;
export const MAX_IMPORT_COLUMNS = 200;
export const MAX_IMPORT_REPORTS = 20_000;
export const MAX_UNPACKED_BYTES = 150 * MB;

export const SIGN_IN_CODE_MINUTES = 15;
export const INVITE_CODE_LENGTH = 8;
export const INVITE_DAYS = 14;
