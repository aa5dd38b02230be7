export const MIN_GRADE = 1;
export const MAX_GRADE = 14;
export const GRADES = Array.from({ length: MAX_GRADE }, (_, index) => MIN_GRADE + index);
/** Grades from this one to MAX_GRADE are minor injuries, which have rules of their own. */
export const MIN_MINOR_INJURY_GRADE = 12;

export const MAX_FAULT_PCT = 100;
export const MAX_DAYS = 365;
export const MAX_VISITS = 300;
export const MAX_ACCIDENTS_PER_ACCOUNT = 100;
export const MIN_ACCIDENT_DATE = '2000-01-01';

// Amounts are in won.
export const MAX_MONTHLY_INCOME = 50_000_000;
export const MAX_FUTURE_COST_PER_VISIT = 10_000_000;
export const MAX_CLAIM_AMOUNT = 10_000_000_000;

// Lengths are in code points; see countCharacters.
export const MAX_NAME_LENGTH = 50;
export const MAX_PHONE_LENGTH = 30;
export const MAX_EMAIL_LENGTH = 254;
export const MAX_INSURER_NAME_LENGTH = 50;
export const MAX_CLAIM_NO_LENGTH = 50;
export const MAX_DESCRIPTION_LENGTH = 1000;
export const MAX_MESSAGE_LENGTH = 500;
export const MAX_NOTE_LENGTH = 500;
export const MAX_VEHICLE_MODEL_LENGTH = 50;
export const MAX_PLATE_NUMBER_LENGTH = 30;
export const MAX_PICKUP_AREA_LENGTH = 100;
export const MAX_SEARCH_QUERY_LENGTH = 50;

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;
export const SHARE_LIFETIME_DAYS = 30;
export const MAX_BOOKING_DAYS_AHEAD = 60;

export const SIMILAR_CASE_DAY_RADIUS = 3;
export const MIN_SIMILAR_CASE_COUNT = 3;
export const MAX_LISTED_CASE_COUNT = 50;
export const MAX_SAMPLES_PER_ACCOUNT = 10;
