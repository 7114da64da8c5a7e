/** expo-notifications as Android 13 behaves. It is the phone, so it outlives a restart of the app. */
export function fakeNotifications() {
  const fresh = () => ({
    permission: 'undetermined',
    /** What the learner says to the system's question. */
    reply: 'granted',
    switchedOff: false,
    broken: false,
    questions: 0,
    channels: new Map(),
    scheduled: new Map(),
  });
  const phone = fresh();
  const permissions = async () => ({
    granted: phone.permission === 'granted',
    status: phone.switchedOff ? 'denied' : phone.permission,
  });
  const module = {
    ...jest.requireActual('expo-notifications/build/Notifications.types'),
    ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
    getPermissionsAsync: permissions,
    async requestPermissionsAsync() {
      if (phone.permission === 'undetermined') {
        phone.questions++;
        phone.permission = await phone.reply;
      }
      return permissions();
    },
    // Only the learner can change the importance of a channel that exists.
    async setNotificationChannelAsync(id, { name, importance }) {
      phone.channels.set(id, { importance, ...phone.channels.get(id), name });
      return phone.channels.get(id);
    },
    async scheduleNotificationAsync({ identifier = String(Math.random()), ...request }) {
      if (phone.broken) throw new Error('Failed to schedule the notification.');
      phone.scheduled.set(identifier, request);
      return identifier;
    },
    async cancelScheduledNotificationAsync(identifier) {
      phone.scheduled.delete(identifier);
    },
  };
  return { phone, module, renew: () => Object.assign(phone, fresh()) };
}
