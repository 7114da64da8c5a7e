/** Keyboard shortcuts are for desktop browsers. `onKey` returns whether it used the key. */
export function useKeys(_onKey: (key: string) => boolean): void {}
