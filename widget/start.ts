/** Only Android has the widget. */
export function startWidget(): void {}
