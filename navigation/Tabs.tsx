import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, TEXT_STYLES } from '@/components/ui';
import { useTheme } from '@/contexts/ThemeContext';
import { useText } from '@/hooks/useText';
import { HomeScreen } from '@/screens/home/HomeScreen';
import { later } from './later';
import type { TabRoutes } from './routes';

const Tab = createBottomTabNavigator<TabRoutes>();

const TABS = [
  { name: 'Home', section: 'home', icon: 'home', component: HomeScreen },
  { name: 'Bank', section: 'bank', icon: 'library', component: later('Bank') },
  { name: 'Flashcards', section: 'flashcards', icon: 'albums', component: later('Flashcards') },
  { name: 'Progress', section: 'progress', icon: 'stats-chart', component: later('Progress') },
] as const;

export function Tabs(): ReactElement {
  const { colours } = useTheme();
  const t = useText();
  const { bottom } = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarActiveTintColor: colours.accent,
        tabBarInactiveTintColor: colours.soft,
        tabBarLabelStyle: TEXT_STYLES.captionBold,
        tabBarStyle: { height: 42 + 16 * fontScale + bottom },
      }}
    >
      {TABS.map(({ name, section, icon, component }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{
            title: t(`common.sections.${section}`),
            tabBarButtonTestID: `tab-${section}`,
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? icon : `${icon}-outline`}
                colour={focused ? 'accent' : 'soft'}
              />
            ),
          }}
        />
      ))}
    </Tab.Navigator>
  );
}
