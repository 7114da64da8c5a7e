import { useNavigation } from '@react-navigation/native';
import type { SetScope } from '@/domain/rows/practice-set';
import { openSet } from '@/store/set-actions';

/** Returns a function that resumes or deals a scope's set, and opens the player on it. */
export function useOpenSet(): (scope: SetScope) => void {
  const navigation = useNavigation();
  return (scope) => {
    const setKey = openSet(scope);
    if (setKey) navigation.navigate('Player', { setKey });
  };
}
