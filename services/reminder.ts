import * as Notifications from 'expo-notifications';

/** Names both the Android channel and the notification, so scheduling again replaces it. */
const ID = 'daily-reminder';

export const REMINDERS_AVAILABLE: boolean = true;

/** Whether a reminder would be shown. With `ask`, the system may first ask the learner. */
export async function mayRemind(channelName: string, ask: boolean): Promise<boolean> {
  const channel = await Notifications.setNotificationChannelAsync(ID, {
    name: channelName,
    importance: Notifications.AndroidImportance.DEFAULT,
  });
  // Android 13 can report `granted` while notifications are switched off. Its `status` is right.
  const { status } = await (ask
    ? Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } })
    : Notifications.getPermissionsAsync());
  return status === 'granted' && channel?.importance !== Notifications.AndroidImportance.NONE;
}

export async function scheduleReminder(
  time: { hour: number; minute: number },
  words: { title: string; body: string },
): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: ID,
    content: { ...words, sound: true },
    trigger: { type: Notifications.SchedulableTriggerInputTypes.DAILY, channelId: ID, ...time },
  });
}

export function cancelReminder(): Promise<void> {
  return Notifications.cancelScheduledNotificationAsync(ID);
}
