/** A browser has no widget, and its address stays the same on every screen. */
export const linking = undefined;
