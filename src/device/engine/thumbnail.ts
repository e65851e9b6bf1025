/** Sharp in a form's strip of pages on a screen with three pixels to a point. */
export const THUMBNAIL = { longSide: 320, quality: 0.75 };
