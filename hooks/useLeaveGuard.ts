import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { askToConfirm, type Question } from '@/store/confirm-store';

/**
 * Asks before the screen is left by the header, Android's back button or the swipe. Pass no question
 * while there is nothing to lose.
 */
export function useLeaveGuard(question: Question | undefined, onLeave?: () => void): void {
  const navigation = useNavigation();
  usePreventRemove(question !== undefined, async ({ data }) => {
    if (!question || !(await askToConfirm(question))) return;
    onLeave?.();
    navigation.dispatch(data.action);
  });
}
