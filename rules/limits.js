// Text limits count Unicode code points.
export const NOTE_LIMIT = 500;
export const LONG_TEXT_LIMIT = 4000;
export const NAME_LIMIT = 100;

export const LETTERS_PER_REQUEST = 1000;
export const SECURITY_LOG_DAYS = 365;

export const TEMPLATE_ITEM_LIMIT = 500;
export const THINGS_PER_SESSION = 30;

export const DAILY_WRITE_MEGABYTES = 500;

export const PHOTOS_PER_ANSWER = 3;
export const PHOTOS_PER_SESSION = 6;
export const PHOTOS_PER_CORRECTION = 3;
export const PHOTOS_PER_TICK = 3;
export const PHOTO_LONGEST_SIDE = 1600;
export const PHOTO_MEGABYTE_LIMIT = 20;
export const PHOTO_MEGAPIXEL_LIMIT = 64;
// What a user may pick. The device shrinks it to well within the two limits above.
export const PICKED_MEGABYTE_LIMIT = 100;
export const PICKED_MEGAPIXEL_LIMIT = 210;
// For the formats that must be decoded whole: progressive JPEG, interlaced PNG and WebP.
export const WHOLE_PHOTO_MEGAPIXEL_LIMIT = 16;
export const UNUSED_PHOTO_LIMIT = 500;
export const REMOVED_PHOTO_LIMIT = 500;
export const REMOVED_PHOTO_DAYS = 90;
export const PHOTO_WAIT_DAYS = 7;

/** How long a device keeps what it has delivered, in case the server is restored from a backup. */
export const DELIVERY_KEPT_DAYS = 14;
export const DELIVERED_PHOTOS_KEPT = 500;
export const DELIVERIES_PER_REQUEST = 500;

/** How long a consultant still sees a premises after their enrolment there has ended. */
export const CONSULTANT_GRACE_DAYS = 30;
/** How many of a programme's visits a reply lists: a year of weekly ones. */
export const VISITS_LISTED = 52;
export const STALLED_AFTER_DAYS = 30;
export const ENROLLED_AT_ONCE = 1000;
