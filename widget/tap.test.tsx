import { NavigationContainer, createNavigationContainerRef } from '@react-navigation/native';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { HOME_LINK, linking } from '@/navigation/linking';
import { useConfirmStore } from '@/store/confirm-store';

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();
const navigation = createNavigationContainerRef();

const Blank = () => null;

function Unsaved() {
  useLeaveGuard({ title: 'Leave?', message: 'It is not saved.', confirmLabel: 'Leave' });
  return null;
}

function Tabs() {
  return (
    <Tab.Navigator>
      <Tab.Screen name="Home" component={Blank} />
      <Tab.Screen name="Bank" component={Blank} />
    </Tab.Navigator>
  );
}

const open = (url) => act(async () => Linking.addEventListener.mock.lastCall[1]({ url }));
const go = (...route) => act(async () => navigation.navigate(...route));
const reply = (yes) => act(async () => useConfirmStore.getState().open.answer(yes));
const where = () => [navigation.getCurrentRoute().name, navigation.getRootState().routes.length];

beforeEach(async () => {
  jest.useFakeTimers();
  render(
    <NavigationContainer ref={navigation} linking={linking}>
      <Stack.Navigator>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Player" component={Blank} />
        <Stack.Screen name="Duel" component={Unsaved} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
  await act(async () => undefined);
});

test('each tap on the widget goes back to the one Home, from any tab or screen', async () => {
  for (let taps = 0; taps < 2; taps++) {
    await go('Bank');
    await go('Player');
    await open(HOME_LINK);
    expect(where()).toEqual(['Home', 1]);
  }
});

test('a screen with work to lose asks first', async () => {
  await go('Duel');
  await open(HOME_LINK);
  await reply(false);
  expect(where()).toEqual(['Duel', 2]);
  await open(HOME_LINK);
  await reply(true);
  expect(where()).toEqual(['Home', 1]);
});

test('no other screen can be opened by a link', async () => {
  await open(HOME_LINK.replace('home', 'Player'));
  expect(where()).toEqual(['Home', 1]);
});
