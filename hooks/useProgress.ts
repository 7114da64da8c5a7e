import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import type { Tables } from '@/domain/rows/tables';
import { useProgressStore } from '@/store/progress-store';

const ignoreChanges = (): (() => void) => () => undefined;

/**
 * Reads stored progress in a screen. `pick` must return something stored, such as a table or a row.
 * A covered screen stops listening and catches up when it is shown, so it never slows an answer down.
 */
export function useProgress<Picked>(pick: (tables: Tables) => Picked): Picked {
  const subscribe = useIsFocused() ? useProgressStore.subscribe : ignoreChanges;
  return useSyncExternalStore(subscribe, () => pick(useProgressStore.getState().tables));
}
