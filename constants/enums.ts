export const LANGUAGES = ['en', 'uk', 'pl', 'de'] as const;
export type Language = (typeof LANGUAGES)[number];

export const SKIN_TYPES = ['normal', 'dry', 'oily', 'combination', 'sensitive'] as const;
export type SkinType = (typeof SKIN_TYPES)[number];

export const VISIT_STATUSES = ['planned', 'completed', 'cancelled'] as const;
export type VisitStatus = (typeof VISIT_STATUSES)[number];

export const FACE_MAP_PHASES = ['before', 'after'] as const;
export type FaceMapPhase = (typeof FACE_MAP_PHASES)[number];

export const AMOUNT_UNITS = ['units', 'ml'] as const;
export type AmountUnit = (typeof AMOUNT_UNITS)[number];

export const PHOTO_PHASES = ['before', 'after', 'other'] as const;
export type PhotoPhase = (typeof PHOTO_PHASES)[number];

export const PLAN_IDS = ['monthly', 'yearly'] as const;
export type PlanId = (typeof PLAN_IDS)[number];

/** Minutes before a visit. 0 means no reminder; a visit stores it as NULL. */
export const REMINDER_OFFSETS_MIN = [0, 60, 180, 1440] as const;
export type ReminderOffsetMin = (typeof REMINDER_OFFSETS_MIN)[number];
