export const MAX_NAME_LENGTH = 120;
export const MAX_EMAIL_LENGTH = 254;
export const MAX_TEXT_LENGTH = 10_000;
export const MIN_PHONE_DIGITS = 6;
export const MAX_PHONE_DIGITS = 20;
export const MIN_DURATION_MIN = 5;
export const MAX_DURATION_MIN = 600;
export const MAX_PRICE_MINOR = 9_999_999_99;

export const TRIAL_DAYS = 14;
export const TRIAL_CLIENT_LIMIT = 5;
export const ENTITLEMENT_GRACE_DAYS = 3;
