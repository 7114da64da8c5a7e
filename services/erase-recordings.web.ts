/** A browser only streams recordings. */
export function eraseRecordings(): void {}
