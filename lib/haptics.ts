import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

/** A phone without haptics must not get in the way of the verdict. */
export function pulse(success: boolean): void {
  const { Success, Error: Failure } = NotificationFeedbackType;
  notificationAsync(success ? Success : Failure).catch(() => undefined);
}
