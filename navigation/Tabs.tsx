import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, Text } from '@/components/ui';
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

/** Any more, and the longest label no longer fits a quarter of a small phone. */
const LABEL_GROWTH = 1.2;

export function Tabs(): ReactElement {
  const t = useText();
  const { bottom } = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabel: ({ focused, children }) => (
          <Text
            variant="captionBold"
            colour={focused ? 'accent' : 'soft'}
            maxFontSizeMultiplier={LABEL_GROWTH}
          >
            {children}
          </Text>
        ),
        tabBarStyle: { height: 42 + 16 * Math.min(fontScale, LABEL_GROWTH) + bottom },
      }}
    >
      {TABS.map(({ name, section, icon, component }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{
            title: t(`common.sections.${section}`),
            tabBarAccessibilityLabel: t(`common.sections.${section}`),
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
