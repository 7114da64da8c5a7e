/** A phone's own controls already answer a hardware keyboard. */
export const SPACE_KEY = {};
