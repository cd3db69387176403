/** A button that cannot be undone ignores a tap this soon after the one that put it there. */
export const DOUBLE_TAP_MS = 450;
