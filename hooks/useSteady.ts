import { useEffect, useState } from 'react';

const DOUBLE_TAP_MS = 300;

/**
 * False for a moment at first and after `meaning` changes. A button whose meaning has just changed waits for it, so
 * that the second half of a double tap does not press what the learner has not yet seen.
 */
export function useSteady(meaning: string): boolean {
  const [settled, setSettled] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => setSettled(meaning), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [meaning]);
  return settled === meaning;
}
