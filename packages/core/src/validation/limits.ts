export const MAX_NAME_LENGTH = 120;
export const MAX_NOTES_LENGTH = 1000;
/** Applies to merchant, transaction ID, room, brand, model number and serial number. */
export const MAX_SHORT_TEXT_LENGTH = 120;
export const MAX_QUANTITY = 999;
export const MIN_CALENDAR_DATE = '1900-01-01';

export const MAX_EMAIL_LENGTH = 254;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 256;

export const MAX_ASSETS_PER_PURCHASE = 200;
export const MAX_ASSET_IDS_PER_MUTATION = 500;
export const MAX_ATTACHMENTS_PER_PARENT = 20;
