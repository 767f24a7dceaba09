/** Multiples of the scale at which the content fits its view. */
export const MAX_ZOOM = 6;
export const DOUBLE_TAP_ZOOM = 2.5;
