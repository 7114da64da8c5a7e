import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import type { Tables } from '@/domain/rows/tables';
import { useProgressStore } from '@/store/progress-store';

/**
 * Reads stored progress in a screen. `pick` must return something stored, such as a table or a row.
 * A covered screen stops listening and catches up when it is shown, so it never slows an answer down.
 */
export function useProgress<Picked>(pick: (tables: Tables) => Picked): Picked {
  const navigation = useNavigation();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const stops = [
        useProgressStore.subscribe(() => navigation.isFocused() && onChange()),
        navigation.addListener('focus' as never, onChange),
      ];
      return () => stops.forEach((stop) => stop());
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => pick(useProgressStore.getState().tables));
}
