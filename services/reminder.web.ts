/** A closed page cannot show a notification without a push server, so nothing is ever scheduled. */
export const REMINDERS_AVAILABLE: boolean = false;
