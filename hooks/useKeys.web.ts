import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

/** Typing, a dialog and Enter on a button all keep their usual meaning. */
function belongsElsewhere({ key, target }: KeyboardEvent): boolean {
  const owners = key === 'Enter' ? 'input, textarea, button, a, [role=tab]' : 'input, textarea';
  const owner = target instanceof Element && target.closest(owners);
  return Boolean(owner || document.querySelector('[aria-modal=true]'));
}

export function useKeys(onKey: (key: string) => boolean): void {
  const focused = useIsFocused();
  const handle = useEffectEvent((event: KeyboardEvent) => {
    if (event.ctrlKey || event.metaKey || event.altKey || event.repeat) return;
    if (belongsElsewhere(event) || !onKey(event.key)) return;
    event.preventDefault();
    event.stopPropagation();
  });
  useEffect(() => {
    if (!focused) return undefined;
    const listener = (event: KeyboardEvent): void => handle(event);
    window.addEventListener('keydown', listener, true);
    return () => window.removeEventListener('keydown', listener, true);
  }, [focused]);
}
