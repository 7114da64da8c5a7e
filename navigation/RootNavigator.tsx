import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, type ReactElement } from 'react';
import { ExamWatcher } from '@/components/exam/ExamWatcher';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { later, loadLaterScreens } from './later';
import type { StackRoutes } from './routes';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackRoutes>();

const PUSHED = (
  [
    'Player',
    'Summary',
    'Mistakes',
    'Papers',
    'PaperSheet',
    'Listening',
    'Recording',
    'CardSession',
    'Writing',
    'Essay',
    'Exams',
    'ExamRules',
    'Exam',
    'ExamResults',
    'Duel',
    'Settings',
    'About',
  ] as const
).map((name) => <Stack.Screen key={name} name={name} component={later(name)} />);

export function RootNavigator(): ReactElement {
  const animation = useReducedMotion() ? 'none' : 'slide_from_right';
  useEffect(() => {
    const timer = setTimeout(loadLaterScreens, 50);
    return () => clearTimeout(timer);
  }, []);
  return (
    <>
      <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
        <Stack.Screen name="Tabs" component={Tabs} />
        {PUSHED}
      </Stack.Navigator>
      <ExamWatcher />
    </>
  );
}
