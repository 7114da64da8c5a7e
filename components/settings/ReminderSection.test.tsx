import { NavigationContainer } from '@react-navigation/native';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { loadProgress } from '@/store/progress-store';
import { watchReminder } from '@/store/settings-reminder';
import { ReminderSection } from './ReminderSection';

jest.mock('expo-notifications', () => {
  const { module, phone } = jest
    .requireActual('@/test-support/fake-notifications')
    .fakeNotifications();
  return { ...module, phone };
});
const { phone } = jest.requireMock('expo-notifications');

const press = (role, name) => fireEvent.press(screen.getByRole(role, { name }));

test('a refusal is explained, and once it is lifted the reminder and its time can be set', async () => {
  watchReminder();
  await loadProgress();
  render(<ReminderSection />, { wrapper: NavigationContainer });

  phone.reply = 'denied';
  press('switch', /Daily reminder/);
  expect(await screen.findByRole('alert')).toHaveTextContent(/not allowed to show notifications/);
  expect(screen.getByRole('switch')).not.toBeChecked();
  press('button', 'Open the phone’s settings');
  expect(Linking.openSettings).toHaveBeenCalled();

  phone.permission = 'granted';
  press('switch', /Daily reminder/);
  press('button', 'An hour later');
  press('button', 'Five minutes earlier');
  await waitFor(() =>
    expect([...phone.scheduled.values()]).toMatchObject([{ trigger: { hour: 18, minute: 55 } }]),
  );
  expect(screen.getByRole('switch')).toBeChecked();
  expect(screen.queryByRole('alert')).toBeNull();
});
